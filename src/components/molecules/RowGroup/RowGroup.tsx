import {
  Children,
  Fragment,
  isValidElement,
  type PropsWithChildren,
} from 'react';
import {StyleSheet} from 'react-native';
import {Divider} from 'react-native-paper';
import {Panel} from '@components/atoms/Panel';
import {SPACING} from '@constants/theme/metrics';

/** A card of rows with dividers. Renders nothing without rows. */
export const RowGroup = ({children}: PropsWithChildren) => {
  const rows = Children.toArray(children).filter(isValidElement);
  if (rows.length === 0) {
    return null;
  }
  return (
    <Panel style={styles.group}>
      {rows.map((row, index) => (
        <Fragment key={row.key}>
          {index > 0 && <Divider bold />}
          {row}
        </Fragment>
      ))}
    </Panel>
  );
};

const styles = StyleSheet.create({group: {paddingVertical: SPACING.xs}});

import type {ReactNode} from 'react';
import {StyleSheet} from 'react-native';
import {AppText} from '@components/atoms/AppText';
import {Panel} from '@components/atoms/Panel';

interface StatTileProps {
  label: string;
  /** Text, or an `Amount` with the block layout. */
  children: ReactNode;
}

/** A labelled figure. Tiles in a row share its width equally. */
export const StatTile = ({label, children}: StatTileProps) => (
  <Panel accessible style={styles.tile}>
    <AppText variant="caption" color="textMuted">
      {label}
    </AppText>
    {typeof children === 'string' ? (
      <AppText variant="figure">{children}</AppText>
    ) : (
      children
    )}
  </Panel>
);

const styles = StyleSheet.create({tile: {flex: 1}});

import {View} from 'react-native';
import {RADIUS} from '@constants/theme/metrics';
import {createStylesHook} from '@hooks/useColors';
import {ListRow, type ListRowProps} from '../ListRow';

export interface SwitchRowProps extends Omit<
  ListRowProps,
  'onPress' | 'trailing'
> {
  value: boolean;
  onChange(value: boolean): void;
}

/** The whole row is the switch, so it is one large target and one accessible element. */
export const SwitchRow = ({value, onChange, ...rowProps}: SwitchRowProps) => {
  const styles = useStyles();
  return (
    <ListRow
      {...rowProps}
      role="switch"
      aria-checked={value}
      onPress={() => onChange(!value)}
      trailing={
        <View style={[styles.track, value && styles.checkedTrack]}>
          <View style={[styles.thumb, value && styles.checkedThumb]} />
        </View>
      }
    />
  );
};

const useStyles = createStylesHook(colors => ({
  track: {
    width: 48,
    padding: 2,
    borderWidth: 2,
    borderRadius: RADIUS.pill,
    borderColor: colors.inputBorder,
  },
  checkedTrack: {
    alignItems: 'flex-end',
    borderColor: colors.link,
    backgroundColor: colors.brand,
  },
  thumb: {
    width: 20,
    height: 20,
    borderRadius: RADIUS.pill,
    backgroundColor: colors.inputBorder,
  },
  checkedThumb: {backgroundColor: colors.accent},
}));

import {View} from 'react-native';
import {AppText} from '@components/atoms/AppText';
import {Button} from '@components/atoms/Button';
import {strings} from '@constants/languages';
import {RADIUS} from '@constants/theme/metrics';
import {createStylesHook} from '@hooks/useColors';

interface TaskProgressProps {
  /** Names the bar for screen readers. */
  label: string;
  percent: number;
  onCancel(): void;
}

/** The body of a sheet that stays open during a long task. */
export const TaskProgress = ({label, percent, onCancel}: TaskProgressProps) => {
  const styles = useStyles();
  return (
    <>
      <AppText color="textMuted">{strings.backup.keepOpen}</AppText>
      <View
        accessible
        role="progressbar"
        aria-label={label}
        aria-valuemin={0}
        aria-valuemax={100}
        aria-valuenow={percent}
        style={styles.track}>
        <View style={[styles.fill, {width: `${percent}%`}]} />
      </View>
      <Button
        label={strings.common.cancel}
        variant="text"
        disabled={percent === 100}
        onPress={onCancel}
      />
    </>
  );
};

const useStyles = createStylesHook(colors => ({
  track: {
    overflow: 'hidden',
    borderRadius: RADIUS.pill,
    backgroundColor: colors.chip,
  },
  fill: {height: 10, borderRadius: RADIUS.pill, backgroundColor: colors.link},
}));

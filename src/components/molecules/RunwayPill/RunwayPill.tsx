import {faHourglassHalf} from '@fortawesome/free-solid-svg-icons/faHourglassHalf';
import {setLens} from '@actions/settings';
import {AppText} from '@components/atoms/AppText';
import {Icon} from '@components/atoms/Icon';
import {Touchable} from '@components/atoms/Touchable';
import {strings} from '@constants/languages';
import {RADIUS} from '@constants/theme/metrics';
import {getNextLens} from '@domain/runway/lens';
import {useAction} from '@hooks/useAction';
import {createStylesHook} from '@hooks/useColors';
import {useLens} from '@hooks/useLens';
import {useNow} from '@hooks/useNow';
import {useRuntime} from '@hooks/useRuntime';

const TICK_INTERVAL_MS = 10_000;

export const RunwayPill = () => {
  const styles = useStyles();
  const runtime = useRuntime();
  const {runAction} = useAction();
  const {context, formatRunway} = useLens();
  const runwayText = formatRunway(useNow(TICK_INTERVAL_MS));
  return (
    <Touchable
      aria-label={strings.common.runwayPill(runwayText)}
      onPress={() => runAction(() => setLens(runtime, getNextLens(context)))}
      style={styles.pill}>
      <Icon icon={faHourglassHalf} color="accent" size={12} />
      <AppText
        variant="label"
        color="accent"
        numberOfLines={1}
        maxFontSizeMultiplier={1.2}
        isTabular
        style={styles.text}>
        {runwayText}
      </AppText>
    </Touchable>
  );
};

const useStyles = createStylesHook(colors => ({
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 5,
    maxWidth: '45%',
    paddingHorizontal: 13,
    borderRadius: RADIUS.pill,
    backgroundColor: colors.brand,
  },
  text: {flexShrink: 1},
}));

import {View} from 'react-native';
import {setLens} from '@actions/settings';
import {AppText} from '@components/atoms/AppText';
import {TextLink} from '@components/atoms/TextLink';
import {Touchable} from '@components/atoms/Touchable';
import {strings} from '@constants/languages';
import {RADIUS, SPACING} from '@constants/theme/metrics';
import {listAvailableLenses} from '@domain/runway/lens';
import {LENSES} from '@domain/settings/settings';
import {useAction} from '@hooks/useAction';
import {useAppNavigation} from '@hooks/useAppNavigation';
import {createStylesHook} from '@hooks/useColors';
import {useLens} from '@hooks/useLens';
import {useRuntime} from '@hooks/useRuntime';

const text = strings.home;

export const LensSwitcher = () => {
  const styles = useStyles();
  const runtime = useRuntime();
  const navigation = useAppNavigation();
  const {runAction} = useAction();
  const {lens: activeLens, context} = useLens();
  const availableLenses = listAvailableLenses(context);
  const disabledLenses = LENSES.filter(lens => !availableLenses.includes(lens));
  return (
    <>
      <View role="radiogroup" aria-label={text.lensGroup} style={styles.track}>
        {LENSES.map(lens => (
          <Touchable
            key={lens}
            role="radio"
            aria-checked={lens === activeLens}
            disabled={disabledLenses.includes(lens)}
            onPress={() => runAction(() => setLens(runtime, lens))}
            style={styles.option}>
            <View
              style={[styles.pill, lens === activeLens && styles.activePill]}>
              <AppText
                variant="label"
                color={lens === activeLens ? 'onAccent' : 'onBrand'}
                maxFontSizeMultiplier={1.4}>
                {lens === 'days' ? text.daysLens : lens}
              </AppText>
            </View>
          </Touchable>
        ))}
      </View>
      {disabledLenses.length > 0 && (
        <View style={styles.messageLine}>
          <AppText
            variant="caption"
            color="onBrandMuted"
            style={styles.message}>
            {text.lensUnavailable(disabledLenses)}
          </AppText>
          <TextLink
            label={text.typeRate}
            color="accent"
            onPress={() =>
              navigation.navigate('Rates', {currency: disabledLenses[0]})
            }
          />
        </View>
      )}
    </>
  );
};

const useStyles = createStylesHook(colors => ({
  track: {
    flexDirection: 'row',
    paddingHorizontal: SPACING.xs,
    borderRadius: RADIUS.pill,
    backgroundColor: colors.brandHighlight,
  },
  option: {flex: 1, paddingVertical: SPACING.xs},
  pill: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.pill,
  },
  activePill: {backgroundColor: colors.accent},
  messageLine: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    marginBottom: -SPACING.sm,
  },
  message: {flex: 1},
}));

import {faHourglassHalf} from '@fortawesome/free-solid-svg-icons/faHourglassHalf';
import {StyleSheet, View} from 'react-native';
import {AppText} from '@components/atoms/AppText';
import {Icon} from '@components/atoms/Icon';
import {Panel} from '@components/atoms/Panel';
import {strings} from '@constants/languages';
import {SPACING} from '@constants/theme/metrics';
import {
  getRunwayAmount,
  getRunwayDays,
  type CurrentRunway,
} from '@domain/runway/countdown';
import {useLens} from '@hooks/useLens';
import {useRuntime} from '@hooks/useRuntime';
import {formatRunwayDays, formatRunwayNumber} from '@utils/formatDays';

/** Compares the current runway with `runway`, the one after saving. */
export const RunwayPreview = ({
  runway,
}: {
  runway: CurrentRunway | undefined;
}) => {
  const now = useRuntime().services.getNow();
  const {context, decimalMark, formatAmount, lens, toHomeMoney} = useLens();
  if (!runway || (!runway.estimate && !context.runway.estimate)) {
    return null;
  }
  const daysAfter = getRunwayDays(runway, now);
  const textBefore = formatRunwayNumber(
    getRunwayDays(context.runway, now),
    decimalMark,
  );
  const isChanged = textBefore !== formatRunwayNumber(daysAfter, decimalMark);
  return (
    <Panel tone="brand" accessible style={styles.panel}>
      <View style={styles.texts}>
        <AppText variant="caption" color="onBrandMuted">
          {isChanged
            ? strings.common.runwayAfterSaving
            : strings.common.runwayUnchanged}
        </AppText>
        <AppText variant="title" color="onBrand">
          {isChanged && context.runway.estimate && `${textBefore} → `}
          <AppText variant="title" color="accent">
            {formatRunwayDays(daysAfter, decimalMark)}
          </AppText>
        </AppText>
        {lens !== 'days' && (
          <AppText variant="caption" color="onBrandMuted">
            {strings.common.moneyLeft(
              formatAmount(toHomeMoney(getRunwayAmount(runway, now))),
            )}
          </AppText>
        )}
      </View>
      <Icon icon={faHourglassHalf} color="accentMuted" size={26} />
    </Panel>
  );
};

const styles = StyleSheet.create({
  panel: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: SPACING.xl,
  },
  texts: {flex: 1},
});

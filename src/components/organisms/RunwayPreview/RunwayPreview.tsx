import {faHourglassHalf} from '@fortawesome/free-solid-svg-icons/faHourglassHalf';
import {StyleSheet, View} from 'react-native';
import {AppText} from '@components/atoms/AppText';
import {Icon} from '@components/atoms/Icon';
import {Panel} from '@components/atoms/Panel';
import {SplitRow} from '@components/atoms/SplitRow';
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

interface RunwayPreviewProps {
  runway: CurrentRunway | undefined;
  /** One line instead of a card, for a form's pinned summary. */
  isCompact?: boolean;
}

/** Compares the current runway with `runway`, the one after saving. */
export const RunwayPreview = ({runway, isCompact}: RunwayPreviewProps) => {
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
  const label = isChanged
    ? strings.common.runwayAfterSaving
    : strings.common.runwayUnchanged;
  const changePrefix =
    isChanged && context.runway.estimate && `${textBefore} → `;
  const textAfter = formatRunwayDays(daysAfter, decimalMark);
  if (isCompact) {
    return (
      <SplitRow accessible style={styles.line}>
        <AppText variant="caption" color="textMuted">
          {label}
        </AppText>
        <AppText variant="button">
          {changePrefix}
          <AppText variant="button" color="link">
            {textAfter}
          </AppText>
        </AppText>
      </SplitRow>
    );
  }
  return (
    <Panel tone="brand" accessible style={styles.panel}>
      <View style={styles.texts}>
        <AppText variant="caption" color="onBrandMuted">
          {label}
        </AppText>
        <AppText variant="title" color="onBrand">
          {changePrefix}
          <AppText variant="title" color="accent">
            {textAfter}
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
  line: {paddingHorizontal: SPACING.xs},
});

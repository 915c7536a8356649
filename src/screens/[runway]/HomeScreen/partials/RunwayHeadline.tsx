import {StyleSheet, View} from 'react-native';
import {AppText} from '@components/atoms/AppText';
import {FittedText} from '@components/atoms/FittedText';
import {strings} from '@constants/languages';
import {SPACING} from '@constants/theme/metrics';
import {getRunwayDays} from '@domain/runway/countdown';
import {useLens} from '@hooks/useLens';
import {useNow} from '@hooks/useNow';
import {formatRunwayNumber} from '@utils/formatDays';

const MAX_FULL_SIZE_LENGTH = 3;

const MoneyHeadline = () => {
  const {formatRunway} = useLens();
  return (
    <FittedText testID="runway-headline" variant="hero" color="accent">
      {formatRunway(useNow(1000))}
    </FittedText>
  );
};

export const RunwayHeadline = ({now}: {now: number}) => {
  const {lens, context, decimalMark} = useLens();
  if (lens !== 'days') {
    return <MoneyHeadline />;
  }
  const countText = formatRunwayNumber(
    getRunwayDays(context.runway, now),
    decimalMark,
  );
  return (
    <View style={styles.line}>
      <AppText
        testID="runway-headline"
        variant="hero"
        color="accent"
        style={countText.length > MAX_FULL_SIZE_LENGTH && styles.longCount}>
        {countText}
      </AppText>
      <AppText variant="title" color="accent">
        {strings.common.dayUnit(countText)}
      </AppText>
    </View>
  );
};

const styles = StyleSheet.create({
  line: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    columnGap: SPACING.sm,
  },
  longCount: {fontSize: 52, letterSpacing: -2},
});

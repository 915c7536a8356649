import {faFire} from '@fortawesome/free-solid-svg-icons/faFire';
import type {Ref} from 'react';
import {View} from 'react-native';
import {AppText} from '@components/atoms/AppText';
import {BrandMark} from '@components/atoms/BrandMark';
import {FittedText} from '@components/atoms/FittedText';
import {Icon} from '@components/atoms/Icon';
import {SegmentBar} from '@components/atoms/SegmentBar';
import {strings} from '@constants/languages';
import {RADIUS, SPACING} from '@constants/theme/metrics';
import type {ReceiptStats} from '@db/queries/streaks';
import {getPeriodStatus} from '@domain/habit/streak';
import {formatNumber} from '@domain/money/formatMoney';
import {createStylesHook} from '@hooks/useColors';
import {useRuntime} from '@hooks/useRuntime';
import {ReceiptDrawing} from './ReceiptDrawing';

const text = strings.receiptStats;
const RECENT_WEEK_COUNT = 12;

interface ShareCardProps {
  stats: ReceiptStats;
  /** The view to capture. Its corners are square, as many apps paint transparency black. */
  ref: Ref<View>;
}

export const ShareCard = ({
  stats: {receiptCount, streak},
  ref,
}: ShareCardProps) => {
  const styles = useStyles();
  const {decimalMark} = useRuntime().services;
  const firstWeekIndex = streak.runningIndex - RECENT_WEEK_COUNT + 1;
  return (
    <View style={styles.frame}>
      <View
        ref={ref}
        collapsable={false}
        accessible
        testID="share-card"
        style={styles.card}>
        <View style={styles.row}>
          <BrandMark />
          <View style={styles.fill}>
            <AppText variant="figure" color="onBrand">
              {strings.common.appName}
            </AppText>
            <AppText variant="caption" color="onBrandMuted">
              {strings.navigation.menuTagline}
            </AppText>
          </View>
        </View>
        <View style={styles.row}>
          <View style={styles.fill}>
            <FittedText variant="hero" color="accent">
              {formatNumber(receiptCount, 0, decimalMark)}
            </FittedText>
            <AppText variant="heading" color="onBrand">
              {text.countCaption(receiptCount)}
            </AppText>
          </View>
          <ReceiptDrawing />
        </View>
        <View style={styles.streak}>
          <View style={styles.streakLine}>
            <Icon icon={faFire} color="accent" />
            <AppText
              variant="heading"
              color="onBrand"
              style={styles.streakLength}>
              {text.weeklyStreak(streak.current)}
            </AppText>
            <AppText variant="caption" color="onBrandMuted">
              {text.recentWeeks(RECENT_WEEK_COUNT)}
            </AppText>
          </View>
          <SegmentBar
            segments={Array.from({length: RECENT_WEEK_COUNT}, (_, offset) =>
              getPeriodStatus(streak, firstWeekIndex + offset) === 'kept'
                ? 'accent'
                : 'brandHighlight',
            )}
          />
        </View>
      </View>
    </View>
  );
};

const useStyles = createStylesHook(colors => ({
  frame: {borderRadius: RADIUS.card, overflow: 'hidden'},
  card: {gap: SPACING.xl, padding: 24, backgroundColor: colors.brand},
  row: {flexDirection: 'row', alignItems: 'center', gap: SPACING.md},
  fill: {flex: 1},
  streak: {gap: SPACING.md},
  streakLine: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: SPACING.sm,
  },
  streakLength: {flexGrow: 1},
}));

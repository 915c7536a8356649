import {faCircleInfo} from '@fortawesome/free-solid-svg-icons/faCircleInfo';
import {StyleSheet, View} from 'react-native';
import {AppText} from '@components/atoms/AppText';
import {Badge} from '@components/atoms/Badge';
import {Icon} from '@components/atoms/Icon';
import {Panel} from '@components/atoms/Panel';
import {Touchable} from '@components/atoms/Touchable';
import {strings} from '@constants/languages';
import {SPACING} from '@constants/theme/metrics';
import {toDay} from '@domain/calendar/day';
import {findStaleRateTime} from '@domain/money/rates';
import {useAppNavigation} from '@hooks/useAppNavigation';
import {useAppStore} from '@hooks/useAppStore';
import {useLens} from '@hooks/useLens';
import {useNow} from '@hooks/useNow';
import {formatShortDay} from '@utils/formatDate';
import {LensSwitcher} from './LensSwitcher';
import {RunwayHeadline} from './RunwayHeadline';
import {RunwayStatus} from './RunwayStatus';

const text = strings.home;
const TICK_INTERVAL_MS = 60_000;

export const RunwayCard = () => {
  const navigation = useAppNavigation();
  const now = useNow(TICK_INTERVAL_MS);
  const {lens, context, formatRunway} = useLens();
  const staleRateTime = useAppStore(({accounts, latestRates, settings}) => {
    const currencies = [
      settings.homeCurrency,
      ...accounts
        .filter(({balance}) => balance !== 0)
        .map(({currency}) => currency),
      ...(lens === 'days' ? [] : [lens]),
    ];
    return findStaleRateTime(latestRates, currencies, now);
  });
  const caption = lens === 'days' ? text.daysCaption : text.moneyCaption;
  const isProvisional = Boolean(
    context.runway.estimate?.provisionalAccountIds.length,
  );

  return (
    <Panel tone="brand" style={styles.card}>
      <Touchable
        aria-label={`${caption} ${formatRunway(now)}. ${text.explain}`}
        onPress={() => navigation.navigate('RunwayDetail')}>
        <View style={styles.captionLine}>
          <AppText color="onBrandMuted" style={styles.caption}>
            {caption}
          </AppText>
          {isProvisional && <Badge tone="brand" label={text.provisional} />}
          <Icon icon={faCircleInfo} color="onBrandMuted" />
        </View>
        <RunwayHeadline now={now} />
      </Touchable>
      <RunwayStatus now={now} />
      <LensSwitcher />
      {staleRateTime !== null && (
        <View style={styles.rateBadge}>
          <Badge
            tone="brand"
            label={text.ratesFrom(
              formatShortDay(toDay(staleRateTime), toDay(now)),
            )}
          />
        </View>
      )}
    </Panel>
  );
};

const styles = StyleSheet.create({
  card: {gap: SPACING.md, padding: SPACING.xl},
  captionLine: {flexDirection: 'row', alignItems: 'center', gap: SPACING.sm},
  caption: {flex: 1},
  rateBadge: {alignItems: 'center', marginBottom: -SPACING.sm},
});

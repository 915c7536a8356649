import {faShareNodes} from '@fortawesome/free-solid-svg-icons/faShareNodes';
import {StyleSheet, View} from 'react-native';
import {Button} from '@components/atoms/Button';
import {Footnote} from '@components/atoms/Footnote';
import {EmptyState} from '@components/molecules/EmptyState';
import {ListRow} from '@components/molecules/ListRow';
import {QueryBoundary} from '@components/molecules/QueryBoundary';
import {RowGroup} from '@components/molecules/RowGroup';
import {StatTile} from '@components/molecules/StatTile';
import {Page} from '@components/templates/Page';
import {PageScroll} from '@components/templates/PageScroll';
import {strings} from '@constants/languages';
import {SPACING} from '@constants/theme/metrics';
import {queryReceiptStats, type ReceiptStats} from '@db/queries/streaks';
import {useAppStore} from '@hooks/useAppStore';
import {useLiveQuery} from '@hooks/useLiveQuery';
import {useQuickActions} from '@hooks/useQuickActions';
import {ShareCard} from './partials/ShareCard';
import {useShareCard} from './useShareCard';

const text = strings.receiptStats;

const StatsContent = ({stats}: {stats: ReceiptStats}) => {
  const {scan} = useQuickActions();
  const {cardRef, shareCard, isSharing} = useShareCard();
  const {receiptCount, thisWeekCount, streak} = stats;
  if (receiptCount === 0) {
    return (
      <EmptyState
        icon={scan.icon}
        tint={scan.tint}
        title={text.emptyTitle}
        message={text.emptyMessage}
        action={{label: scan.title, onPress: scan.onPress}}
      />
    );
  }
  return (
    <>
      <ShareCard ref={cardRef} stats={stats} />
      <Button
        variant="accent"
        icon={faShareNodes}
        label={text.share}
        isBusy={isSharing}
        onPress={shareCard}
      />
      <Footnote>{text.shareHint}</Footnote>
      <View style={styles.tiles}>
        <StatTile label={text.thisWeek}>
          {text.receiptCount(thisWeekCount)}
        </StatTile>
        <StatTile label={strings.streak.best}>
          {strings.streak.length(streak.best, 'week')}
        </StatTile>
      </View>
      {!streak.isRunningPeriodKept && (
        <RowGroup>
          <ListRow {...scan} subtitle={text.scanHint(streak.current)} />
        </RowGroup>
      )}
    </>
  );
};

export const ReceiptStatsScreen = () => {
  const today = useAppStore(state => state.today);
  const query = useLiveQuery(queryReceiptStats, today);
  return (
    <Page title={text.title} subtitle={text.subtitle}>
      <PageScroll>
        <QueryBoundary query={query}>
          {stats => <StatsContent stats={stats} />}
        </QueryBoundary>
      </PageScroll>
    </Page>
  );
};

const styles = StyleSheet.create({
  tiles: {flexDirection: 'row', gap: SPACING.md},
});

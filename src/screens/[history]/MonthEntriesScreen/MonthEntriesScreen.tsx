import {Badge} from '@components/atoms/Badge';
import {EmptyState} from '@components/molecules/EmptyState';
import {QueryBoundary} from '@components/molecules/QueryBoundary';
import {GroupedList} from '@components/organisms/GroupedList';
import {Page} from '@components/templates/Page';
import {TRANSACTION_ICONS} from '@constants/icons/transactionIcons';
import {strings} from '@constants/languages';
import {queryMonthEntries} from '@db/queries/monthEntries';
import {useDaySections} from '@hooks/useDaySections';
import {useLiveQuery} from '@hooks/useLiveQuery';
import {useReportCurrency} from '@hooks/useReportCurrency';
import type {RootScreenProps} from '@interfaces/routes';
import {formatMonth} from '@utils/formatDate';
import {TotalCard} from '../partials/TotalCard';
import {MonthEntryRow} from './partials/MonthEntryRow';

const text = strings.monthEntries;

export const MonthEntriesScreen = ({
  navigation,
  route,
}: RootScreenProps<'MonthEntries'>) => {
  const {month, title, ...breakdownKey} = route.params;
  const {currency, lensConverter} = useReportCurrency();
  const query = useLiveQuery(
    queryMonthEntries,
    month,
    breakdownKey,
    currency,
    lensConverter,
  );
  return (
    <Page title={title} subtitle={formatMonth(month)}>
      <GroupedList
        sections={useDaySections(query.data?.flows)}
        getKey={entry => entry.partId ?? String(entry.transactionId)}
        renderRow={entry => <MonthEntryRow entry={entry} />}
        header={
          <QueryBoundary query={query}>
            {({flows, total}) =>
              flows.length > 0 ? (
                <TotalCard
                  label={
                    'categoryId' in breakdownKey ? text.spent : text.received
                  }
                  money={total}
                  badge={
                    <Badge tone="brand" label={text.count(flows.length)} />
                  }
                />
              ) : (
                <EmptyState
                  {...TRANSACTION_ICONS.reversal}
                  title={text.emptyTitle}
                  message={text.empty}
                  action={{label: text.goBack, onPress: navigation.goBack}}
                />
              )
            }
          </QueryBoundary>
        }
      />
    </Page>
  );
};

import {EmptyState} from '@components/molecules/EmptyState';
import {QueryBoundary} from '@components/molecules/QueryBoundary';
import {GroupedList} from '@components/organisms/GroupedList';
import {Page} from '@components/templates/Page';
import {TRANSACTION_ICONS} from '@constants/icons/transactionIcons';
import {strings} from '@constants/languages';
import {
  queryUnexplainedUpdates,
  type UnexplainedUpdate,
} from '@db/queries/unexplainedUpdates';
import {useDaySections} from '@hooks/useDaySections';
import {useLiveQuery} from '@hooks/useLiveQuery';
import {useReportCurrency} from '@hooks/useReportCurrency';
import {useQuickActions} from '@hooks/useQuickActions';
import type {RootScreenProps} from '@interfaces/routes';
import {formatMonth} from '@utils/formatDate';
import {TotalCard} from '../partials/TotalCard';
import {UpdateRow} from './partials/UpdateRow';

const text = strings.naming;

const getSummary = (updates: readonly UnexplainedUpdate[]) => {
  if (updates.some(({amount}) => amount < 0)) {
    return text.summaryWithRises;
  }
  return updates.some(({amount}) => amount > 0)
    ? text.summary
    : text.summaryAllNamed;
};

export const UnexplainedSpendingScreen = ({
  route,
}: RootScreenProps<'UnexplainedSpending'>) => {
  const month = route.params?.month;
  const {currency, lensConverter} = useReportCurrency();
  const query = useLiveQuery(
    queryUnexplainedUpdates,
    month,
    currency,
    lensConverter,
  );
  const {balance: updateAction} = useQuickActions();
  return (
    <Page
      title={text.unexplained}
      subtitle={month ? formatMonth(month) : text.recent}>
      <GroupedList
        sections={useDaySections(query.data?.flows)}
        getKey={update => String(update.transactionId)}
        renderRow={update => <UpdateRow update={update} />}
        header={
          <QueryBoundary query={query}>
            {({flows, total}) =>
              flows.length > 0 ? (
                <TotalCard
                  label={text.stillUnexplained}
                  money={total}
                  caption={getSummary(flows)}
                />
              ) : (
                <EmptyState
                  {...TRANSACTION_ICONS.balance}
                  title={text.emptyTitle}
                  message={text.empty}
                  action={{
                    label: updateAction.title,
                    onPress: updateAction.onPress,
                  }}
                />
              )
            }
          </QueryBoundary>
        }
      />
    </Page>
  );
};

import {QueryBoundary} from '@components/molecules/QueryBoundary';
import {ReversalSheet, useReversal} from '@components/organisms/ReversalSheet';
import {Page} from '@components/templates/Page';
import {PageScroll} from '@components/templates/PageScroll';
import {strings} from '@constants/languages';
import {queryTransactionDetail} from '@db/queries/transactionDetail';
import {canCorrect, isUpdate} from '@domain/history/historyLine';
import {useAppStore} from '@hooks/useAppStore';
import {useLiveQuery} from '@hooks/useLiveQuery';
import type {RootScreenProps} from '@interfaces/routes';
import {formatRelativeDay} from '@utils/formatDate';
import {ChangeButtons} from './partials/ChangeButtons';
import {FieldRows} from './partials/FieldRows';
import {LinkRows} from './partials/LinkRows';
import {NamedParts} from './partials/NamedParts';
import {SideRows} from './partials/SideRows';
import {StatementRows} from './partials/StatementRows';
import {Summary} from './partials/Summary';
import {useFollowCorrection} from './useFollowCorrection';

const TITLES = {
  ...strings.history.kinds,
  ...strings.transactionDetail.shortTitles,
};

export const TransactionDetailScreen = ({
  route,
}: RootScreenProps<'TransactionDetail'>) => {
  const accounts = useAppStore(state => state.accounts);
  const today = useAppStore(state => state.today);
  const query = useLiveQuery(
    queryTransactionDetail,
    route.params.transactionId,
  );
  useFollowCorrection(query.data?.transaction);
  const reversal = useReversal();
  const line = query.data?.line;
  return (
    <Page
      title={line ? TITLES[line.kind] : strings.transactionDetail.title}
      subtitle={line && formatRelativeDay(line.date, today)}
      footer={
        line &&
        canCorrect(line, accounts) && (
          <ChangeButtons line={line} onReverse={reversal.requestReversal} />
        )
      }>
      <PageScroll>
        <QueryBoundary query={query}>
          {detail => (
            <>
              <Summary {...detail} />
              {isUpdate(detail.line, accounts) ? (
                <>
                  <NamedParts {...detail} />
                  <StatementRows {...detail} />
                </>
              ) : (
                <SideRows {...detail} />
              )}
              <LinkRows {...detail} />
              <FieldRows {...detail} />
            </>
          )}
        </QueryBoundary>
      </PageScroll>
      <ReversalSheet reversal={reversal} />
    </Page>
  );
};

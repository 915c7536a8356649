import {QueryBoundary} from '@components/molecules/QueryBoundary';
import {queryTransactionDetail} from '@db/queries/transactionDetail';
import {useLiveQuery} from '@hooks/useLiveQuery';
import type {RootScreenProps} from '@interfaces/routes';
import {NamedPartForm} from './partials/NamedPartForm';

export const NamedPartEditorScreen = ({
  route,
}: RootScreenProps<'NamedPartEditor'>) => {
  const {transactionId, partId} = route.params;
  return (
    <QueryBoundary query={useLiveQuery(queryTransactionDetail, transactionId)}>
      {({line, parts}) => (
        <NamedPartForm
          update={line}
          part={parts.find(({id}) => id === partId)}
        />
      )}
    </QueryBoundary>
  );
};

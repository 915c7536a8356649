import type {ReactNode} from 'react';
import {QueryBoundary} from '@components/molecules/QueryBoundary';
import {
  queryTransaction,
  type StoredTransaction,
} from '@db/queries/transactions';
import {useLiveQuery} from '@hooks/useLiveQuery';

interface CorrectionLoaderProps {
  correctsId: number | undefined;
  children(original?: StoredTransaction): ReactNode;
}

const OriginalLoader = ({
  correctsId,
  children,
}: CorrectionLoaderProps & {correctsId: number}) => (
  <QueryBoundary query={useLiveQuery(queryTransaction, correctsId)}>
    {children}
  </QueryBoundary>
);

/** Loads the transaction that an entry form corrects, if any, before the form mounts. */
export const CorrectionLoader = ({
  correctsId,
  children,
}: CorrectionLoaderProps) =>
  correctsId === undefined ? (
    children()
  ) : (
    <OriginalLoader correctsId={correctsId}>{children}</OriginalLoader>
  );

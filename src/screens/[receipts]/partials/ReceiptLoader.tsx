import {faReceipt} from '@fortawesome/free-solid-svg-icons/faReceipt';
import type {ReactNode} from 'react';
import {EmptyState} from '@components/molecules/EmptyState';
import {QueryBoundary} from '@components/molecules/QueryBoundary';
import {Page} from '@components/templates/Page';
import {PageScroll} from '@components/templates/PageScroll';
import {strings} from '@constants/languages';
import type {LiveQuery} from '@hooks/useLiveQuery';

interface ReceiptLoaderProps<Data> {
  /** `query.data` is null for a receipt that no longer exists. */
  query: LiveQuery<Data | null>;
  children(data: Data): ReactNode;
}

const text = strings.receipts;

/** Renders a fallback page while the receipt is loading, unreadable or missing. */
export const ReceiptLoader = <Data,>({
  query,
  children,
}: ReceiptLoaderProps<Data>) =>
  query.data ? (
    children(query.data)
  ) : (
    <Page title={text.receipt}>
      <PageScroll>
        <QueryBoundary query={query}>
          {() => (
            <EmptyState
              icon={faReceipt}
              tint="grey"
              title={text.missingTitle}
              message={text.missing}
            />
          )}
        </QueryBoundary>
      </PageScroll>
    </Page>
  );

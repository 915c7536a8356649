import {faTag} from '@fortawesome/free-solid-svg-icons/faTag';
import type {ReactNode} from 'react';
import {EmptyState} from '@components/molecules/EmptyState';
import {QueryBoundary} from '@components/molecules/QueryBoundary';
import {Page} from '@components/templates/Page';
import {PageScroll} from '@components/templates/PageScroll';
import {strings} from '@constants/languages';
import {
  queryProductDetail,
  type ProductDetail,
} from '@db/queries/prices/productDetail';
import {getPeriodStartDay, type Period} from '@domain/prices/period';
import {useAppStore} from '@hooks/useAppStore';
import {useLiveQuery} from '@hooks/useLiveQuery';

const text = strings.productDetail;

interface ProductLoaderProps {
  productId: number;
  period?: Period;
  children(detail: ProductDetail): ReactNode;
}

/** Renders a fallback page while the product is loading, unreadable or missing. */
export const ProductLoader = ({
  productId,
  period = 'all',
  children,
}: ProductLoaderProps) => {
  const startDay = useAppStore(({today}) => getPeriodStartDay(period, today));
  const query = useLiveQuery(queryProductDetail, productId, startDay);
  if (query.data) {
    return children(query.data);
  }
  return (
    <Page title={text.title}>
      <PageScroll>
        <QueryBoundary query={query}>
          {() => (
            <EmptyState
              icon={faTag}
              tint="grey"
              title={text.missingTitle}
              message={strings.products.errors.missing}
            />
          )}
        </QueryBoundary>
      </PageScroll>
    </Page>
  );
};

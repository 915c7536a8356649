import {Button} from '@components/atoms/Button';
import {QueryBoundary} from '@components/molecules/QueryBoundary';
import {LockedState} from '@components/organisms/LockedState';
import {PageScroll} from '@components/templates/PageScroll';
import {strings} from '@constants/languages';
import {queryHasAnyPurchase} from '@db/queries/prices/productList';
import {queryTrackedInflation} from '@db/queries/prices/trackedProducts';
import {useAppNavigation} from '@hooks/useAppNavigation';
import {useLiveQuery} from '@hooks/useLiveQuery';
import {PersonalSection} from './partials/PersonalSection';
import {TrackedSection} from './partials/TrackedSection';

export const InflationScreen = () => {
  const navigation = useAppNavigation();
  const trackedQuery = useLiveQuery(queryTrackedInflation);
  const hasPurchases = useLiveQuery(queryHasAnyPurchase).data;

  if (hasPurchases === false && trackedQuery.data?.products.length === 0) {
    return (
      <PageScroll>
        <LockedState step="inflation">
          <Button
            variant="text"
            label={strings.inflation.trackByHand}
            onPress={() => navigation.navigate('TrackProduct')}
          />
        </LockedState>
      </PageScroll>
    );
  }
  return (
    <PageScroll>
      <QueryBoundary query={trackedQuery}>
        {inflation => (
          <>
            {hasPurchases && <PersonalSection />}
            <TrackedSection {...inflation} />
            {hasPurchases === false && <LockedState step="inflation" />}
          </>
        )}
      </QueryBoundary>
    </PageScroll>
  );
};

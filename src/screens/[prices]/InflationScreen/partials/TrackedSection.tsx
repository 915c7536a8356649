import {faEye} from '@fortawesome/free-solid-svg-icons/faEye';
import {faPlus} from '@fortawesome/free-solid-svg-icons/faPlus';
import {Button} from '@components/atoms/Button';
import {EmptyState} from '@components/molecules/EmptyState';
import {RowGroup} from '@components/molecules/RowGroup';
import {SectionTitle} from '@components/molecules/SectionTitle';
import {strings} from '@constants/languages';
import type {TrackedInflation} from '@db/queries/prices/trackedProducts';
import {useAppNavigation} from '@hooks/useAppNavigation';
import {InflationCard} from './InflationCard';
import {TrackedRow} from './TrackedRow';

const text = strings.inflation;

export const TrackedSection = ({trend, products}: TrackedInflation) => {
  const navigation = useAppNavigation();
  const openPicker = () => navigation.navigate('TrackProduct');
  if (products.length === 0) {
    return (
      <EmptyState
        icon={faEye}
        tint="blue"
        title={text.noTrackedTitle}
        message={text.noTracked}
        action={{label: text.trackProduct, onPress: openPicker}}
      />
    );
  }
  const trendCount = products.filter(product => product.trend).length;
  return (
    <>
      <SectionTitle title={text.tracked} />
      {trend && (
        <InflationCard
          tone="surface"
          title={text.trackedFigure}
          trend={trend}
          basis={text.trackedCoverage(trendCount, products.length)}
        />
      )}
      <RowGroup>
        {products.map(product => (
          <TrackedRow key={product.id} product={product} />
        ))}
      </RowGroup>
      <Button
        variant="secondary"
        icon={faPlus}
        label={text.trackProduct}
        onPress={openPicker}
      />
    </>
  );
};

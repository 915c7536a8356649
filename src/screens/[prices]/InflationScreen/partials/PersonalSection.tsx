import {faArrowTrendUp} from '@fortawesome/free-solid-svg-icons/faArrowTrendUp';
import {EmptyState} from '@components/molecules/EmptyState';
import {Notice} from '@components/molecules/Notice';
import {QueryBoundary} from '@components/molecules/QueryBoundary';
import {strings} from '@constants/languages';
import {queryPersonalInflation} from '@db/queries/prices/inflation';
import {useAppNavigation} from '@hooks/useAppNavigation';
import {useAppStore} from '@hooks/useAppStore';
import {useLiveQuery} from '@hooks/useLiveQuery';
import {Contributors} from './Contributors';
import {InflationCard} from './InflationCard';

const text = strings.inflation;

export const PersonalSection = () => {
  const navigation = useAppNavigation();
  const {today, converter} = useAppStore(state => ({
    today: state.today,
    converter: state.converter,
  }));
  const query = useLiveQuery(queryPersonalInflation, today, converter);
  return (
    <QueryBoundary query={query}>
      {({
        trend,
        productCount,
        coverage,
        risingProducts,
        fallingProducts,
        excludedCurrencies,
      }) => (
        <>
          {trend ? (
            <>
              <InflationCard
                tone="brand"
                title={text.personal}
                trend={trend}
                basis={text.coverage(productCount, coverage * 100)}
              />
              <Contributors
                title={text.rising}
                contributors={risingProducts}
                showsPoints={!trend.isEarly}
              />
              <Contributors
                title={text.falling}
                contributors={fallingProducts}
                showsPoints={!trend.isEarly}
              />
            </>
          ) : (
            <EmptyState
              icon={faArrowTrendUp}
              tint="orange"
              title={text.needsRepeatTitle}
              message={text.needsRepeat}
              action={{
                label: strings.prices.scanReceipt,
                onPress: () => navigation.navigate('Scanner'),
              }}
            />
          )}
          {excludedCurrencies.map(currency => (
            <Notice
              key={currency}
              tone="warning"
              message={text.noRate(currency)}
              action={{
                label: text.addRate,
                onPress: () => navigation.navigate('Rates', {currency}),
              }}
            />
          ))}
        </>
      )}
    </QueryBoundary>
  );
};

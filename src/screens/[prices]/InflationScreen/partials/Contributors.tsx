import {AppText} from '@components/atoms/AppText';
import {RowGroup} from '@components/molecules/RowGroup';
import {SectionTitle} from '@components/molecules/SectionTitle';
import {strings} from '@constants/languages';
import type {Contributor} from '@db/queries/prices/inflation';
import {formatNumber} from '@domain/money/formatMoney';
import {getLeadingChange} from '@domain/prices/trend';
import {useRuntime} from '@hooks/useRuntime';
import {formatChange, getChangeColor} from '@utils/formatPrices';
import {formatTrendSpan} from '@utils/formatTrend';
import {ProductRow} from '../../partials/ProductRow';

interface ContributorsProps {
  title: string;
  contributors: Contributor[];
  /**
   * Shows each product's percentage points of the annual change. False for an
   * early figure.
   */
  showsPoints: boolean;
}

const MAX_SHOWN_CONTRIBUTION = 1;

export const Contributors = ({
  title,
  contributors,
  showsPoints,
}: ContributorsProps) => {
  const {decimalMark} = useRuntime().services;
  if (contributors.length === 0) {
    return null;
  }
  return (
    <>
      <SectionTitle title={title} />
      <RowGroup>
        {contributors.map(({product, trend, contribution}) => (
          <ProductRow
            key={product.id}
            product={product}
            period="year"
            subtitle={
              showsPoints &&
              contribution <= MAX_SHOWN_CONTRIBUTION &&
              strings.inflation.contribution(
                formatNumber(contribution * 100, 2, decimalMark, true),
              )
            }
            trailing={
              <>
                <AppText
                  variant="strong"
                  color={getChangeColor(getLeadingChange(trend))}
                  isTabular>
                  {formatChange(getLeadingChange(trend), decimalMark)}
                </AppText>
                <AppText variant="caption" color="textMuted">
                  {formatTrendSpan(trend)}
                </AppText>
              </>
            }
          />
        ))}
      </RowGroup>
    </>
  );
};

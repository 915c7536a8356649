import {AppText} from '@components/atoms/AppText';
import {formatDifference, getChangeColor} from '@utils/formatPrices';

/** "9% dearer" in red, or "6% cheaper" in green. */
export const PriceDifference = ({change}: {change: number}) => (
  <AppText variant="caption" color={getChangeColor(change)}>
    {formatDifference(change)}
  </AppText>
);

import type {Countdown} from './countdown';
import {countRunwayDays} from './runway';

/** Treats the purchase as one-off: it lowers the money left and leaves the burn unchanged. */
export const applyPurchase = (
  countdown: Countdown,
  homeAmount: number,
): Countdown => {
  const availableAmount = countdown.availableAmount - homeAmount;
  return {
    ...countdown,
    availableAmount,
    dayCount: countRunwayDays(availableAmount, countdown.burnPerDay),
  };
};

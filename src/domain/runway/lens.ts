import type {Money} from '../money/money';
import {canConvert, type Converter} from '../money/rates';
import {LENSES, type Lens, type Settings} from '../settings/settings';
import type {Runway} from './runway';

export interface LensContext {
  settings: Pick<Settings, 'homeCurrency' | 'lens'>;
  converter: Converter;
  runway: Runway;
}

/** A money lens needs a rate from the home currency. */
export const listAvailableLenses = ({
  settings,
  converter,
}: LensContext): Lens[] =>
  LENSES.filter(
    lens =>
      lens === 'days' || canConvert(converter, settings.homeCurrency, lens),
  );

export const getActiveLens = (context: LensContext): Lens =>
  listAvailableLenses(context).includes(context.settings.lens)
    ? context.settings.lens
    : 'days';

export const getNextLens = (context: LensContext): Lens => {
  const lenses = listAvailableLenses(context);
  return lenses[lenses.indexOf(getActiveLens(context)) + 1] ?? 'days';
};

/** Converts into a money lens. In Days, or without a rate, `money` is unchanged. */
export const convertToLens = (
  money: Money,
  lens: Lens,
  converter: Converter,
): Money => {
  const amount = lens === 'days' ? null : converter.convertMoney(money, lens);
  return amount === null ? money : {amount, currency: lens};
};

/** Returns `money` in days of burn; null without a rate or a positive burn. */
export const getWorthInDays = (
  money: Money,
  {settings, converter, runway}: LensContext,
): number | null => {
  const homeAmount = converter.convertMoney(money, settings.homeCurrency);
  const burnPerDay = runway.estimate?.burnPerDay ?? 0;
  return homeAmount !== null && burnPerDay > 0 ? homeAmount / burnPerDay : null;
};

import {faCoins} from '@fortawesome/free-solid-svg-icons/faCoins';
import {faPen} from '@fortawesome/free-solid-svg-icons/faPen';
import {AppText} from '@components/atoms/AppText';
import {ListRow} from '@components/molecules/ListRow';
import {strings} from '@constants/languages';
import {getCurrency} from '@data/currencies';
import {countDaysBetween, toDay, type Day} from '@domain/calendar/day';
import {
  formatQuote,
  getQuote,
  getRateOrigin,
  toNaturalQuote,
} from '@domain/money/rateQuote';
import {useAppStore} from '@hooks/useAppStore';
import {useRuntime} from '@hooks/useRuntime';
import {getRelativeDayName} from '@utils/formatDate';

interface RateRowProps {
  currency: string;
  homeCurrency: string;
  onPress(): void;
}

const text = strings.rates;

const formatAge = (day: Day, today: Day) =>
  getRelativeDayName(day, today)?.toLowerCase() ??
  strings.common.daysAgo(countDaysBetween(day, today));

export const RateRow = ({currency, homeCurrency, onPress}: RateRowProps) => {
  const {decimalMark} = useRuntime().services;
  const converter = useAppStore(state => state.converter);
  const latestRates = useAppStore(state => state.latestRates);
  const today = useAppStore(state => state.today);
  const {name} = getCurrency(currency);
  const quote = getQuote(converter, homeCurrency, currency);
  if (!quote) {
    return (
      <ListRow
        icon={faCoins}
        tint="grey"
        title={text.noRate(currency)}
        subtitle={name}
        trailing={
          <AppText variant="strong" color="link">
            {text.typeIt}
          </AppText>
        }
        onPress={onPress}
      />
    );
  }
  const {type, time} = getRateOrigin(latestRates, currency, homeCurrency);
  return (
    <ListRow
      icon={type === 'typed' ? faPen : faCoins}
      tint={type === 'typed' ? 'violet' : 'gold'}
      title={formatQuote(toNaturalQuote(quote), decimalMark)}
      subtitle={`${name} · ${text.origins[type](formatAge(toDay(time), today))}`}
      onPress={onPress}
    />
  );
};

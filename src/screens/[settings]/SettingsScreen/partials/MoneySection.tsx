import {faCoins} from '@fortawesome/free-solid-svg-icons/faCoins';
import {faRightLeft} from '@fortawesome/free-solid-svg-icons/faRightLeft';
import {useState} from 'react';
import {ListRow} from '@components/molecules/ListRow';
import {RowGroup} from '@components/molecules/RowGroup';
import {SectionTitle} from '@components/molecules/SectionTitle';
import {CurrencySheet} from '@components/organisms/CurrencySheet';
import {strings} from '@constants/languages';
import {getCurrency} from '@data/currencies';
import {useAppNavigation} from '@hooks/useAppNavigation';
import {useSettings} from '../useSettings';

const text = strings.settings;

export const MoneySection = () => {
  const navigation = useAppNavigation();
  const {settings, saveSettings} = useSettings();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const {code, name} = getCurrency(settings.homeCurrency);
  return (
    <>
      <SectionTitle title={text.sections.money} />
      <RowGroup>
        <ListRow
          icon={faCoins}
          tint="green"
          title={text.homeCurrency}
          subtitle={`${name} · ${code}`}
          onPress={() => setIsPickerOpen(true)}
        />
        <ListRow
          icon={faRightLeft}
          tint="blue"
          title={text.rates}
          subtitle={text.ratesHint}
          onPress={() => navigation.navigate('Rates')}
        />
      </RowGroup>
      <CurrencySheet
        value={code}
        onSelect={homeCurrency =>
          saveSettings(
            {homeCurrency},
            {message: text.homeCurrencyChanged(homeCurrency)},
          )
        }
        isOpen={isPickerOpen}
        onClose={() => setIsPickerOpen(false)}
      />
    </>
  );
};

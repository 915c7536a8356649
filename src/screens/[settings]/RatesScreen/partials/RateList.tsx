import {useState} from 'react';
import {refreshRates} from '@actions/rates';
import {Button} from '@components/atoms/Button';
import {Footnote} from '@components/atoms/Footnote';
import {Notice} from '@components/molecules/Notice';
import {RowGroup} from '@components/molecules/RowGroup';
import {CurrencySheet} from '@components/organisms/CurrencySheet';
import {Page} from '@components/templates/Page';
import {PageScroll} from '@components/templates/PageScroll';
import {strings} from '@constants/languages';
import {LENSES} from '@domain/settings/settings';
import {useAction} from '@hooks/useAction';
import {useAppNavigation} from '@hooks/useAppNavigation';
import {useAppStore} from '@hooks/useAppStore';
import {useRuntime} from '@hooks/useRuntime';
import type {AppState} from '@store/appStore';
import {RateRow} from './RateRow';

const text = strings.rates;

// Archived accounts are included, because their past flows need a rate too.
const selectUsedCurrencies = ({accounts, latestRates, settings}: AppState) => {
  const currencies = new Set([
    ...accounts.map(({currency}) => currency),
    ...LENSES.filter(lens => lens !== 'days'),
    ...latestRates
      .filter(({isManual}) => isManual)
      .map(({currency}) => currency),
  ]);
  currencies.delete(settings.homeCurrency);
  return [...currencies];
};

export const RateList = ({homeCurrency}: {homeCurrency: string}) => {
  const navigation = useAppNavigation();
  const runtime = useRuntime();
  const {runAction, isRunning} = useAction();
  const currencies = useAppStore(selectUsedCurrencies);
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const [errorMessage, setErrorMessage] = useState<string | null>(null);

  const openRateForm = (currency: string) => {
    if (currency === homeCurrency) {
      setErrorMessage(text.isHomeCurrency(currency));
      return;
    }
    setErrorMessage(null);
    navigation.push('Rates', {currency});
  };
  const updateRates = () =>
    runAction(
      async () => {
        setErrorMessage(null);
        await refreshRates(runtime);
        return {message: text.refreshed};
      },
      () => setErrorMessage(text.refreshFailed),
    );

  return (
    <Page
      title={text.title}
      subtitle={text.subtitle(homeCurrency)}
      footer={
        <>
          {errorMessage && <Notice tone="error" message={errorMessage} />}
          <Button
            variant="secondary"
            label={text.refresh}
            isBusy={isRunning}
            onPress={updateRates}
          />
          <Button
            label={text.otherCurrency}
            onPress={() => setIsPickerOpen(true)}
          />
        </>
      }>
      <PageScroll>
        <RowGroup>
          {currencies.map(currency => (
            <RateRow
              key={currency}
              currency={currency}
              homeCurrency={homeCurrency}
              onPress={() => openRateForm(currency)}
            />
          ))}
        </RowGroup>
        <Footnote>{text.explanation}</Footnote>
      </PageScroll>
      <CurrencySheet
        isOpen={isPickerOpen}
        onClose={() => setIsPickerOpen(false)}
        value=""
        onSelect={openRateForm}
      />
    </Page>
  );
};

import {useState} from 'react';
import {useFormContext, useWatch} from 'react-hook-form';
import {Keyboard} from 'react-native';
import type {AccountFormValues} from '@actions/forms/accountForm';
import {AmountField} from '@components/molecules/AmountField';
import {TextField} from '@components/molecules/TextField';
import {strings} from '@constants/languages';
import type {AccountKind} from '@domain/ledger/account';
import {useAppStore} from '@hooks/useAppStore';
import {getAccountDefaults} from '@utils/accountDefaults';
import {AccountKindField} from '../AccountKindField';
import {CurrencySheet} from '../CurrencySheet';

interface NewAccountFieldsProps {
  homeCurrency: string;
  allowsCard?: boolean;
}

/** The kind, balance, currency and name of a new account. Needs a `FormProvider`. */
export const NewAccountFields = ({
  homeCurrency,
  allowsCard,
}: NewAccountFieldsProps) => {
  const {control, getValues, setValue, clearErrors} =
    useFormContext<Omit<AccountFormValues, 'date' | 'isInRunway'>>();
  const [kind, currency] = useWatch({control, name: ['kind', 'currency']});
  const accounts = useAppStore(state => state.accounts);
  const [isChoosingCurrency, setIsChoosingCurrency] = useState(false);

  const replaceUneditedDefaults = (nextKind: AccountKind) => {
    const defaults = getAccountDefaults(kind, homeCurrency, accounts);
    const nextDefaults = getAccountDefaults(nextKind, homeCurrency, accounts);
    for (const fieldName of ['name', 'currency'] as const) {
      if (getValues(fieldName) === defaults[fieldName]) {
        setValue(fieldName, nextDefaults[fieldName]);
        clearErrors(fieldName);
      }
    }
  };

  return (
    <>
      <AccountKindField
        control={control}
        name="kind"
        allowsCard={allowsCard}
        onSelect={replaceUneditedDefaults}
      />
      <AmountField
        control={control}
        name="balance"
        label={kind === 'debt' ? strings.balance.owes : strings.balance.holds}
        currency={currency}
        onCurrencyPress={() => {
          Keyboard.dismiss();
          setIsChoosingCurrency(true);
        }}
        isLarge
        allowsNegative
        autoFocus
      />
      <TextField
        control={control}
        name="name"
        label={strings.common.fields.name}
        selectTextOnFocus
      />
      <CurrencySheet
        isOpen={isChoosingCurrency}
        onClose={() => setIsChoosingCurrency(false)}
        value={currency}
        onSelect={code => {
          setValue('currency', code);
          clearErrors('balance');
        }}
      />
    </>
  );
};

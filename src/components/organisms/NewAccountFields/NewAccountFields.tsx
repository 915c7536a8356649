import {useFormContext, useWatch} from 'react-hook-form';
import type {AccountFormValues} from '@actions/forms/accountForm';
import {TextField} from '@components/molecules/TextField';
import {strings} from '@constants/languages';
import type {LedgerAccountKind} from '@domain/ledger/account';
import {useAppStore} from '@hooks/useAppStore';
import {getAccountDefaults} from '@utils/accountDefaults';
import {AccountKindField} from '../AccountKindField';
import {MoneyField} from '../MoneyField';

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
  const kind = useWatch({control, name: 'kind'});
  const accounts = useAppStore(state => state.accounts);

  const replaceUneditedDefaults = (nextKind: LedgerAccountKind) => {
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
      <MoneyField
        control={control}
        name="balance"
        label={kind === 'debt' ? strings.balance.owes : strings.balance.holds}
        currencyName="currency"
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
    </>
  );
};

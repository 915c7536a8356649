import {useState} from 'react';
import {useController, type FieldValues} from 'react-hook-form';
import {Amount} from '@components/molecules/Amount';
import {SelectBox} from '@components/molecules/SelectBox';
import {getAccountIcon} from '@constants/icons/accountIcons';
import {strings} from '@constants/languages';
import {getAccount, type Account} from '@domain/ledger/account';
import type {FieldBinding} from '@interfaces/formField';
import {OptionSheet, type SheetOption} from '../OptionSheet';

interface AccountFieldProps<
  Values extends FieldValues,
  Output,
> extends FieldBinding<Values, Output, string> {
  accounts: readonly Account[];
  label?: string;
  hint?: string;
  onSelect?(account: Account): void;
}

export const toAccountOption = (account: Account): SheetOption<string> => ({
  ...getAccountIcon(account),
  value: account.id,
  title: account.name,
  subtitle: (
    <Amount
      money={{amount: account.balance, currency: account.currency}}
      layout="inline"
      variant="caption"
      color="textMuted"
    />
  ),
});

export const AccountField = <Values extends FieldValues, Output>({
  control,
  name,
  accounts,
  label = strings.common.fields.account,
  hint,
  onSelect,
}: AccountFieldProps<Values, Output>) => {
  const {field, fieldState} = useController({control, name});
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <SelectBox
        label={label}
        valueText={accounts.find(({id}) => id === field.value)?.name ?? ''}
        hint={hint}
        errorMessage={fieldState.error?.message}
        onPress={() => setIsOpen(true)}
      />
      <OptionSheet<string>
        title={label}
        isOpen={isOpen}
        onClose={() => setIsOpen(false)}
        options={accounts.map(toAccountOption)}
        value={field.value}
        onSelect={accountId => {
          field.onChange(accountId);
          onSelect?.(getAccount(accounts, accountId));
        }}
      />
    </>
  );
};

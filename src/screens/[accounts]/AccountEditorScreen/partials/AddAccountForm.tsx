import {FormProvider} from 'react-hook-form';
import {addAccount} from '@actions/accounts';
import {createAccountSchema} from '@actions/forms/accountForm';
import {Button} from '@components/atoms/Button';
import {DateField} from '@components/molecules/DateField';
import {RowGroup} from '@components/molecules/RowGroup';
import {SwitchField} from '@components/molecules/SwitchField';
import {NewAccountFields} from '@components/organisms/NewAccountFields';
import {FormPage} from '@components/templates/FormPage';
import {strings} from '@constants/languages';
import type {LedgerAccountKind} from '@domain/ledger/account';
import {useAppNavigation} from '@hooks/useAppNavigation';
import {useAppStore} from '@hooks/useAppStore';
import {useRuntime} from '@hooks/useRuntime';
import {useSchemaForm} from '@hooks/useSchemaForm';
import {getAccountDefaults} from '@utils/accountDefaults';

const text = strings.accounts.editor;

export const AddAccountForm = ({kind}: {kind: LedgerAccountKind}) => {
  const runtime = useRuntime();
  const navigation = useAppNavigation();
  const defaults = useAppStore(({accounts, settings, today}) => ({
    ...getAccountDefaults(kind, settings.homeCurrency, accounts),
    date: today,
  }));
  const form = useSchemaForm(createAccountSchema, {
    ...defaults,
    balance: '',
    isInRunway: true,
  });
  const homeCurrency = useAppStore(({settings}) => settings.homeCurrency);
  return (
    <FormPage
      title={text.addTitle}
      subtitle={text.addSubtitle}
      form={form}
      submitLabel={text.save}
      onSubmit={async account => {
        await addAccount(runtime, account);
        return {message: text.added(account.name)};
      }}>
      <FormProvider {...form}>
        <NewAccountFields homeCurrency={homeCurrency} allowsCard />
      </FormProvider>
      <DateField control={form.control} name="date" label={text.date} />
      <RowGroup>
        <SwitchField
          control={form.control}
          name="isInRunway"
          title={text.isInRunway}
          subtitle={text.isInRunwayHint}
        />
      </RowGroup>
      <Button
        variant="text"
        label={text.addLoan}
        onPress={() => navigation.replace('LoanEditor')}
      />
    </FormPage>
  );
};

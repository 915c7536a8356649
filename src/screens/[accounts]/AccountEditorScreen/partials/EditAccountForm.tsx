import {editAccount} from '@actions/accounts';
import {createAccountEditSchema} from '@actions/forms/accountForm';
import {Notice} from '@components/molecules/Notice';
import {RowGroup} from '@components/molecules/RowGroup';
import {SwitchField} from '@components/molecules/SwitchField';
import {TextField} from '@components/molecules/TextField';
import {AccountKindField} from '@components/organisms/AccountKindField';
import {FormPage} from '@components/templates/FormPage';
import {strings} from '@constants/languages';
import {getAccount} from '@domain/ledger/account';
import {useAppStore} from '@hooks/useAppStore';
import {useRuntime} from '@hooks/useRuntime';
import {useSchemaForm} from '@hooks/useSchemaForm';

const text = strings.accounts.editor;

export const EditAccountForm = ({accountId}: {accountId: string}) => {
  const runtime = useRuntime();
  const {name, kind, isInRunway, currency, loan} = useAppStore(({accounts}) =>
    getAccount(accounts, accountId),
  );
  const form = useSchemaForm(createAccountEditSchema, {name, kind, isInRunway});
  const {control} = form;
  return (
    <FormPage
      title={text.editTitle}
      subtitle={name}
      form={form}
      submitLabel={text.save}
      onSubmit={async details => {
        await editAccount(runtime, accountId, {...details, loan});
        return {message: text.saved(details.name)};
      }}>
      <TextField
        control={control}
        name="name"
        label={strings.common.fields.name}
      />
      {kind !== 'debt' && <AccountKindField control={control} name="kind" />}
      <RowGroup>
        <SwitchField
          control={control}
          name="isInRunway"
          title={text.isInRunway}
          subtitle={text.isInRunwayHint}
        />
      </RowGroup>
      <Notice message={text.fixedCurrency(currency)} />
    </FormPage>
  );
};

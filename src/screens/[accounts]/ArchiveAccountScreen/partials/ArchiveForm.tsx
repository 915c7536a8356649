import {useController} from 'react-hook-form';
import {archiveEmptyAccount} from '@actions/accounts';
import {Amount} from '@components/molecules/Amount';
import {AmountField} from '@components/molecules/AmountField';
import {ListRow} from '@components/molecules/ListRow';
import {Notice} from '@components/molecules/Notice';
import {OptionRow} from '@components/molecules/OptionRow';
import {RowGroup} from '@components/molecules/RowGroup';
import {SectionTitle} from '@components/molecules/SectionTitle';
import {SwitchField} from '@components/molecules/SwitchField';
import {AccountField} from '@components/organisms/AccountField';
import {InBalanceField} from '@components/organisms/InBalanceField';
import {RunwayPreview} from '@components/organisms/RunwayPreview';
import {FormPage} from '@components/templates/FormPage';
import {getAccountIcon} from '@constants/icons/accountIcons';
import {strings} from '@constants/languages';
import {useAppNavigation} from '@hooks/useAppNavigation';
import {useRuntime} from '@hooks/useRuntime';
import {useArchiveForm, type ArchiveFormOptions} from '../useArchiveForm';

const text = strings.accounts.archive;
const {fields} = strings.common;

export const ArchiveForm = (options: ArchiveFormOptions) => {
  const {account, otherAccounts, date} = options;
  const runtime = useRuntime();
  const navigation = useAppNavigation();
  const {form, other, remainder, runway, markOtherAmountEdited} =
    useArchiveForm(options);
  const {control} = form;
  const {field} = useController({control, name: 'isMoved'});
  const isMoved = field.value;
  // Placed before this account's own update, the entry would not bring it to zero.
  const canPrecedeUpdate = account.lastStatementDay < date;
  const labels = account.balance < 0 ? text.debt : text.funds;
  return (
    <FormPage
      title={text.title}
      subtitle={account.name}
      form={form}
      submitLabel={text.submit}
      onSubmit={async ({accountId, closingEntry}) => {
        await archiveEmptyAccount(runtime, accountId, closingEntry);
        return {message: text.archived(account.name)};
      }}
      onSaved={navigation.popToTop}>
      <Notice message={text.explanation} />
      {account.balance !== 0 && (
        <>
          <RowGroup>
            <ListRow
              {...getAccountIcon(account)}
              title={labels.remainder}
              trailing={<Amount money={remainder} />}
            />
          </RowGroup>
          <SectionTitle title={labels.question} />
          <RowGroup>
            <OptionRow
              title={labels.moved}
              subtitle={account.loan ? text.paymentHint : text.transferHint}
              isSelected={isMoved}
              onPress={() => field.onChange(true)}
            />
            <OptionRow
              title={labels.gone}
              subtitle={labels.goneHint}
              isSelected={!isMoved}
              onPress={() => field.onChange(false)}
            />
          </RowGroup>
          {isMoved && (
            <AccountField
              control={control}
              name="otherAccountId"
              label={labels.otherAccount}
              accounts={otherAccounts}
            />
          )}
          {isMoved && other.currency !== account.currency && (
            <AmountField
              control={control}
              name="otherAmount"
              label={labels.otherAmount(other.name)}
              currency={other.currency}
              onChangeText={markOtherAmountEdited}
            />
          )}
          {isMoved && canPrecedeUpdate && (
            <InBalanceField
              control={control}
              name="isInBalance"
              accounts={[other]}
              date={date}
            />
          )}
          {!isMoved && account.balance > 0 && (
            <RowGroup>
              <SwitchField
                control={control}
                name="isOneOff"
                title={fields.isOneOff}
                subtitle={fields.isOneOffHint}
              />
            </RowGroup>
          )}
        </>
      )}
      <RunwayPreview runway={runway} />
    </FormPage>
  );
};

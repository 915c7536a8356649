import {AmountField} from '@components/molecules/AmountField';
import {DateField} from '@components/molecules/DateField';
import {Notice} from '@components/molecules/Notice';
import {RowGroup} from '@components/molecules/RowGroup';
import {SwitchField} from '@components/molecules/SwitchField';
import {AccountField} from '@components/organisms/AccountField';
import {RunwayPreview} from '@components/organisms/RunwayPreview';
import {FormPage} from '@components/templates/FormPage';
import {strings} from '@constants/languages';
import {formatDay} from '@utils/formatDate';
import {
  useBalanceForm,
  type BalanceFormOptions,
  type BalanceFormState,
} from '../useBalanceForm';
import {EarlierBalanceNotice} from './EarlierBalanceNotice';
import {MissingIncomeFields} from './MissingIncomeFields';
import {ReconciliationRows} from './ReconciliationRows';

const {common, balance: text} = strings;

const getBalanceLabel = ({account, mode, values, today}: BalanceFormState) => {
  const isPast = values.date < today || mode.correctedId !== null;
  if (account.kind === 'debt') {
    return isPast ? text.owed : text.owes;
  }
  return isPast ? text.held : text.holds;
};

export const BalanceForm = (options: BalanceFormOptions) => {
  const state = useBalanceForm(options);
  const {form, mode, account, activeAccounts, today, book} = state;
  const {control} = form;
  const canChooseAccount =
    !options.original && !options.accountId && activeAccounts.length > 1;
  return (
    <FormPage
      title={options.original ? common.correctTitle : text.title}
      subtitle={text.subtitle(account.name)}
      form={form}
      submitLabel={
        mode.correctedId === null ? text.save : common.saveCorrection
      }
      onSubmit={state.saveUpdate}>
      <AmountField
        control={control}
        name="balance"
        label={getBalanceLabel(state)}
        currency={account.currency}
        allowsNegative={!account.loan}
        isLarge
        autoFocus
      />
      {canChooseAccount && (
        <AccountField
          control={control}
          name="accountId"
          accounts={activeAccounts}
        />
      )}
      <DateField control={control} name="date" />
      {mode.canCorrectOpening && (
        <RowGroup>
          <SwitchField
            control={control}
            name="isOpeningCorrection"
            title={text.isOpeningCorrection}
            subtitle={text.isOpeningCorrectionHint}
          />
        </RowGroup>
      )}
      {book === null && (
        <Notice
          message={
            mode.correctedId === account.openingId
              ? text.correctsOpening
              : text.becomesOpening(formatDay(account.openingDay, today))
          }
        />
      )}
      {mode.canAddIncome && !mode.isBeforeOpening && (
        <EarlierBalanceNotice {...state} />
      )}
      {book && (
        <ReconciliationRows
          account={account}
          book={book}
          difference={state.difference}
          today={today}
        />
      )}
      {mode.canAddIncome && (
        <MissingIncomeFields
          {...state}
          hasPendingIncome={options.hasPendingIncome}
        />
      )}
      <RunwayPreview runway={state.preview.data?.runway} />
    </FormPage>
  );
};

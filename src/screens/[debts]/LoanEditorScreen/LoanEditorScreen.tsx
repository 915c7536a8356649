import {StyleSheet} from 'react-native';
import {AppText} from '@components/atoms/AppText';
import {Panel} from '@components/atoms/Panel';
import {AmountField} from '@components/molecules/AmountField';
import {DateField} from '@components/molecules/DateField';
import {RowGroup} from '@components/molecules/RowGroup';
import {SwitchField} from '@components/molecules/SwitchField';
import {TextField} from '@components/molecules/TextField';
import {AccountField} from '@components/organisms/AccountField';
import {MoneyField} from '@components/organisms/MoneyField';
import {FormPage} from '@components/templates/FormPage';
import {strings} from '@constants/languages';
import {SPACING} from '@constants/theme/metrics';
import type {RootScreenProps} from '@interfaces/routes';
import {LoanFigures} from '../partials/LoanFigures';
import {useLoanForm} from './useLoanForm';

const text = strings.debts.editor;

export const LoanEditorScreen = ({route}: RootScreenProps<'LoanEditor'>) => {
  const {form, original, currency, payingAccounts, previewedLoan, saveLoan} =
    useLoanForm(route.params?.accountId);
  const {control} = form;
  return (
    <FormPage
      title={original ? text.editTitle : text.addTitle}
      subtitle={original?.name ?? text.addSubtitle}
      form={form}
      submitLabel={text.save}
      onSubmit={saveLoan}>
      {!original && (
        <MoneyField
          control={control}
          name="owed"
          currencyName="currency"
          label={text.owed}
          isLarge
          autoFocus
        />
      )}
      <TextField
        control={control}
        name="name"
        label={strings.common.fields.name}
        placeholder={text.namePlaceholder}
      />
      <TextField
        control={control}
        name="apr"
        label={text.apr}
        hint={text.aprHint}
        inputMode="decimal"
        trailing={
          <AppText variant="label" color="textMuted">
            %
          </AppText>
        }
      />
      <AmountField
        control={control}
        name="monthlyPayment"
        label={text.monthlyPayment}
        hint={text.monthlyPaymentHint}
        currency={currency}
        placeholder=""
      />
      {previewedLoan && previewedLoan.balance < 0 && (
        <Panel style={styles.preview}>
          <LoanFigures account={{...previewedLoan, id: original?.id}} />
        </Panel>
      )}
      <AccountField
        control={control}
        name="payingAccountId"
        label={text.payingAccount}
        accounts={payingAccounts}
      />
      {!original && (
        <DateField control={control} name="date" label={text.date} />
      )}
      <RowGroup>
        <SwitchField
          control={control}
          name="isInRunway"
          title={text.isInRunway}
          subtitle={text.isInRunwayHint}
        />
      </RowGroup>
    </FormPage>
  );
};

const styles = StyleSheet.create({preview: {gap: SPACING.md}});

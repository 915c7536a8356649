import {faPlus} from '@fortawesome/free-solid-svg-icons/faPlus';
import {useController} from 'react-hook-form';
import {INCOME_KINDS} from '@actions/forms/balanceUpdateForm';
import {Button} from '@components/atoms/Button';
import {AmountField} from '@components/molecules/AmountField';
import {OptionRow} from '@components/molecules/OptionRow';
import {RowGroup} from '@components/molecules/RowGroup';
import {SectionTitle} from '@components/molecules/SectionTitle';
import {strings} from '@constants/languages';
import {formatDay} from '@utils/formatDate';
import type {BalanceFormOptions, BalanceFormState} from '../useBalanceForm';

const text = strings.balance;

/** Logs income with the balance. A rise asks for it; otherwise it is one tap away. */
export const MissingIncomeFields = ({
  form,
  mode,
  account,
  today,
  isRise,
  markIncomeEdited,
  hasPendingIncome,
}: BalanceFormState & Pick<BalanceFormOptions, 'hasPendingIncome'>) => {
  const {control} = form;
  const {field} = useController({control, name: 'incomeKind'});
  const renderIncomeField = (label: string, hint?: string) => (
    <AmountField
      control={control}
      name="income"
      label={label}
      hint={hint}
      currency={account.currency}
      onChangeText={markIncomeEdited}
      selectTextOnFocus
      autoFocus={!mode.isBeforeOpening}
    />
  );

  if (mode.isBeforeOpening) {
    const dateText = formatDay(account.openingDay, today);
    return hasPendingIncome
      ? renderIncomeField(text.otherIncomeUntil(dateText), text.otherIncomeHint)
      : renderIncomeField(text.incomeUntil(dateText), text.incomeHint);
  }
  if (!isRise && field.value === 'none') {
    return (
      <Button
        variant="text"
        icon={faPlus}
        label={text.addIncome}
        onPress={() => field.onChange('income')}
      />
    );
  }
  return (
    <>
      <SectionTitle title={isRise ? text.riseQuestion : text.incomeQuestion} />
      <RowGroup>
        {INCOME_KINDS.map(kind => (
          <OptionRow
            key={kind}
            {...text.incomeKinds[kind]}
            isSelected={kind === field.value}
            onPress={() => field.onChange(kind)}
          />
        ))}
      </RowGroup>

      {mode.hasIncomeField &&
        renderIncomeField(
          field.value === 'gain' ? text.missingGain : text.missingIncome,
        )}
    </>
  );
};

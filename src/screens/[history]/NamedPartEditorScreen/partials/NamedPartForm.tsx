import {StyleSheet, View} from 'react-native';
import {AppText} from '@components/atoms/AppText';
import {Button} from '@components/atoms/Button';
import {Chip} from '@components/atoms/Chip';
import {Panel} from '@components/atoms/Panel';
import {AmountField} from '@components/molecules/AmountField';
import {RowGroup} from '@components/molecules/RowGroup';
import {SwitchField} from '@components/molecules/SwitchField';
import {TextField} from '@components/molecules/TextField';
import {CategoryField} from '@components/organisms/CategoryField';
import {FormPage} from '@components/templates/FormPage';
import {strings} from '@constants/languages';
import {SPACING} from '@constants/theme/metrics';
import {getAccount} from '@domain/ledger/account';
import {useAppStore} from '@hooks/useAppStore';
import {useLineContext} from '@hooks/useLineContext';
import {formatShortDay} from '@utils/formatDate';
import {useNamedPartForm, type NamedPartFormOptions} from '../useNamedPartForm';

const {common, naming: text} = strings;

export const NamedPartForm = (options: NamedPartFormOptions) => {
  const {accountId, currency, date} = options.update;
  const today = useAppStore(state => state.today);
  const {accounts, formatAmount} = useLineContext();
  const {
    form,
    part,
    unexplainedAmount,
    remainingAmount,
    fillMaxAmount,
    savePart,
    removePart,
  } = useNamedPartForm(options);
  const {control} = form;
  const isChanged = remainingAmount !== unexplainedAmount;
  return (
    <FormPage
      title={part ? text.namedPart : text.namePart}
      subtitle={text.updateOn(
        getAccount(accounts, accountId).name,
        formatShortDay(date, today),
      )}
      form={form}
      submitLabel={text.save}
      onSubmit={savePart}
      footer={
        part && (
          <Button
            label={text.remove}
            variant="text"
            onPress={() => removePart(part)}
          />
        )
      }>
      <AmountField
        control={control}
        name="amount"
        label={text.amount}
        currency={currency}
        isLarge
        autoFocus={!part}
      />
      <Panel tone="brand" style={styles.preview}>
        <View accessible style={styles.figures}>
          <AppText variant="caption" color="onBrandMuted">
            {isChanged ? text.afterSaving : text.stillUnexplained}
          </AppText>
          <AppText variant="heading" color="onBrand">
            {isChanged &&
              `${formatAmount({amount: unexplainedAmount, currency})} → `}
            <AppText variant="heading" color="accent">
              {formatAmount({amount: remainingAmount, currency})}
            </AppText>
          </AppText>
        </View>
        {remainingAmount > 0 && (
          <Chip label={text.useAll} onPress={fillMaxAmount} />
        )}
      </Panel>
      <CategoryField
        control={control}
        name="categoryId"
        type="expense"
        label={text.category}
      />
      <TextField control={control} name="note" label={common.fields.note} />
      <RowGroup>
        <SwitchField
          control={control}
          name="isOneOff"
          title={common.fields.isOneOff}
          subtitle={common.fields.isOneOffHint}
        />
      </RowGroup>
    </FormPage>
  );
};

const styles = StyleSheet.create({
  preview: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingVertical: SPACING.md,
  },
  figures: {flex: 1},
});

import {useState} from 'react';
import {useWatch} from 'react-hook-form';
import {createWarrantySchema} from '@actions/forms/receiptForms';
import {setWarranty} from '@actions/receipts/editReceipt';
import {requestReminderPermission} from '@actions/reminders';
import {AppText} from '@components/atoms/AppText';
import {Panel} from '@components/atoms/Panel';
import {ChipGroup} from '@components/molecules/ChipGroup';
import {DateField} from '@components/molecules/DateField';
import {FieldFrame} from '@components/molecules/FieldFrame';
import {FormPage} from '@components/templates/FormPage';
import {strings} from '@constants/languages';
import {addDays, addMonths} from '@domain/calendar/day';
import type {Receipt} from '@domain/receipts/receipt';
import {useAppStore} from '@hooks/useAppStore';
import {useRuntime} from '@hooks/useRuntime';
import {useSchemaForm} from '@hooks/useSchemaForm';
import {describeWarranty} from '../../partials/describeWarranty';

const text = strings.receipts.warranty;
const LENGTHS_IN_MONTHS = [6, 12, 24, 36, 60];
const DEFAULT_MONTH_COUNT = 24;
const MAX_MONTH_COUNT = 600;

export const WarrantyForm = ({
  receipt,
  onPhotoNeeded,
}: {
  receipt: Receipt;
  onPhotoNeeded(): void;
}) => {
  const runtime = useRuntime();
  const [isNew] = useState(receipt.warrantyUntil === null);
  const hasFile = receipt.imagePath !== null || receipt.pdfPath !== null;
  const form = useSchemaForm(createWarrantySchema, {
    purchaseDay: receipt.date,
    warrantyUntil:
      receipt.warrantyUntil ?? addMonths(receipt.date, DEFAULT_MONTH_COUNT),
  });
  const endDay = useWatch({control: form.control, name: 'warrantyUntil'});
  const {end, statusText} = useAppStore(state =>
    describeWarranty(endDay, state),
  );
  return (
    <FormPage
      title={text.title}
      subtitle={receipt.shopName}
      form={form}
      submitLabel={text.save}
      onSaved={isNew && !hasFile ? onPhotoNeeded : undefined}
      onSubmit={async ({warrantyUntil}) => {
        await setWarranty(runtime, receipt.id, warrantyUntil);
        await requestReminderPermission(runtime);
        return {message: text.saved, detail: statusText};
      }}>
      <Panel tone="brand" accessible>
        <AppText variant="figure" color="accent">
          {end}
        </AppText>
        <AppText color="onBrandMuted">{statusText}</AppText>
      </Panel>
      <FieldFrame label={text.length}>
        <ChipGroup
          label={text.length}
          options={LENGTHS_IN_MONTHS.map(monthCount => ({
            value: addMonths(receipt.date, monthCount),
            label: text.formatLength(monthCount),
          }))}
          value={endDay}
          onChange={day =>
            form.setValue('warrantyUntil', day, {shouldValidate: true})
          }
        />
      </FieldFrame>
      <DateField
        control={form.control}
        name="warrantyUntil"
        label={text.endDate}
        hint={text.keptHint}
        minimumDay={addDays(receipt.date, 1)}
        maximumDay={addMonths(receipt.date, MAX_MONTH_COUNT)}
      />
    </FormPage>
  );
};

import {useEffect, useState} from 'react';
import {useWatch} from 'react-hook-form';
import {View} from 'react-native';
import {createReceiptDetailsSchema} from '@actions/forms/receiptForms';
import {saveReceiptDetails} from '@actions/receipts/editReceipt';
import {ScanRefusedError} from '@actions/receipts/refusals';
import {Button} from '@components/atoms/Button';
import {ChipGroup} from '@components/molecules/ChipGroup';
import {DateField} from '@components/molecules/DateField';
import {TextField} from '@components/molecules/TextField';
import {MoneyField} from '@components/organisms/MoneyField';
import {FormPage} from '@components/templates/FormPage';
import {strings} from '@constants/languages';
import {queryShopSuggestions} from '@db/queries/receiptShops';
import {formatAmountInput} from '@domain/money/formatMoney';
import {
  getReceiptMoney,
  type Receipt,
  type ReceiptDetails,
} from '@domain/receipts/receipt';
import {useAppNavigation} from '@hooks/useAppNavigation';
import {useAppStore} from '@hooks/useAppStore';
import {useLiveQuery} from '@hooks/useLiveQuery';
import {useRuntime} from '@hooks/useRuntime';
import {useSchemaForm} from '@hooks/useSchemaForm';
import {PhotoThumbnail} from '../../partials/PhotoThumbnail';
import {ReadCodeRow} from './ReadCodeRow';

const {receipts: text, scan: scanText} = strings;

export const ReceiptForm = ({
  receipt,
  isNew,
  onSaved,
}: {
  receipt: Receipt;
  isNew: boolean;
  onSaved(): void;
}) => {
  const runtime = useRuntime();
  const navigation = useAppNavigation();
  const homeCurrency = useAppStore(({settings}) => settings.homeCurrency);
  const money = getReceiptMoney(receipt);
  const form = useSchemaForm(createReceiptDetailsSchema, {
    total: money ? formatAmountInput(money, runtime.services.decimalMark) : '',
    currency: receipt.currency ?? homeCurrency,
    shopName: receipt.shopName ?? '',
    date: receipt.date,
  });
  const {control, subscribe} = form;
  const shopName = useWatch({control, name: 'shopName'});
  const {data: shops = []} = useLiveQuery(queryShopSuggestions, shopName);
  // While `similarId` is set, the save button answers "It's a different purchase".
  const [similarId, setSimilarId] = useState<string>();
  useEffect(
    () =>
      subscribe({
        formState: {values: true},
        callback: () => setSimilarId(undefined),
      }),
    [subscribe],
  );

  const saveDetails = async (details: ReceiptDetails) => {
    try {
      await saveReceiptDetails(runtime, receipt.id, details, {
        isDifferentPurchase: similarId !== undefined,
      });
    } catch (error) {
      if (error instanceof ScanRefusedError) {
        setSimilarId(error.existingId);
      }
      throw error;
    }
    return {message: scanText.preview.saved};
  };

  return (
    <FormPage
      title={receipt.source === 'pdf' ? text.unnamedPdf : text.unnamedPhoto}
      subtitle={text.editor.subtitle}
      form={form}
      submitLabel={
        similarId ? scanText.differentPurchase : scanText.preview.save
      }
      onSubmit={saveDetails}
      onSaved={onSaved}
      discardMessage={isNew ? text.editor.discardMessage : undefined}
      footer={
        similarId !== undefined && (
          <Button
            variant="secondary"
            label={scanText.openExisting}
            onPress={() =>
              navigation.push('ReceiptDetail', {receiptId: similarId})
            }
          />
        )
      }>
      <PhotoThumbnail receipt={receipt} />
      {receipt.imagePath !== null && money === null && (
        <ReadCodeRow
          key={receipt.imagePath}
          receiptId={receipt.id}
          imagePath={receipt.imagePath}
        />
      )}
      <MoneyField
        control={control}
        name="total"
        label={text.total}
        currencyName="currency"
        isLarge
      />
      <View>
        <TextField
          control={control}
          name="shopName"
          label={text.editor.shop}
          autoCapitalize="words"
        />
        {shops.length > 0 && (
          <ChipGroup
            label={text.editor.recentShops}
            options={[...new Set(shops.map(({name}) => name))].map(name => ({
              value: name,
              label: name,
            }))}
            value={shopName}
            onChange={name =>
              form.setValue('shopName', name, {
                shouldDirty: true,
                shouldValidate: true,
              })
            }
          />
        )}
      </View>
      <DateField control={control} name="date" />
    </FormPage>
  );
};

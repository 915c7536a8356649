import {createShopNameSchema} from '@actions/forms/receiptForms';
import {renameShop} from '@actions/receipts/editReceipt';
import {TextField} from '@components/molecules/TextField';
import {FormPage} from '@components/templates/FormPage';
import {strings} from '@constants/languages';
import {useRuntime} from '@hooks/useRuntime';
import {useSchemaForm} from '@hooks/useSchemaForm';
import type {RootScreenProps} from '@interfaces/routes';

const text = strings.receipts.detail;

export const RenameShopScreen = ({
  route: {params},
}: RootScreenProps<'RenameShop'>) => {
  const runtime = useRuntime();
  const form = useSchemaForm(createShopNameSchema, {name: params.name});
  return (
    <FormPage
      title={text.renameShop}
      form={form}
      submitLabel={text.saveShopName}
      onSubmit={async ({name}) => {
        await renameShop(runtime, params.shopId, name);
        return {
          message: text.shopRenamed,
          detail: `${params.name} → ${name}`,
          undo: () => renameShop(runtime, params.shopId, params.name),
        };
      }}>
      <TextField
        control={form.control}
        name="name"
        label={text.shopName}
        hint={text.renameShopHint}
        autoCapitalize="words"
        selectTextOnFocus
        autoFocus
      />
    </FormPage>
  );
};

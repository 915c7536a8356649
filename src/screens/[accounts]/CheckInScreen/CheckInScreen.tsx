import {createCheckInSchema} from '@actions/forms/checkInForm';
import {addEntries, reverseEntries} from '@actions/ledger';
import {Button} from '@components/atoms/Button';
import {RunwayPreview} from '@components/organisms/RunwayPreview';
import {FormPage} from '@components/templates/FormPage';
import {strings} from '@constants/languages';
import {getAccount, isActive} from '@domain/ledger/account';
import type {Entry} from '@domain/ledger/entry';
import {ValidationError} from '@domain/ValidationError';
import type {ActionFeedback} from '@hooks/useAction';
import {useAppStore} from '@hooks/useAppStore';
import {useChangePreview} from '@hooks/useChangePreview';
import {useRuntime} from '@hooks/useRuntime';
import {useFormOutput, useSchemaForm} from '@hooks/useSchemaForm';
import type {RootScreenProps} from '@interfaces/routes';
import {CheckInRow} from './partials/CheckInRow';

const text = strings.balance.checkIn;

export const CheckInScreen = ({navigation}: RootScreenProps<'CheckIn'>) => {
  const runtime = useRuntime();
  const accounts = useAppStore(state => state.accounts);
  const form = useSchemaForm(createCheckInSchema, {
    rows: accounts
      .filter(isActive)
      .map(({id}) => ({accountId: id, balance: '', income: ''})),
  });
  const preview = useChangePreview(
    useFormOutput(form, createCheckInSchema) ?? [],
  );

  const saveCheckIn = async (entries: Entry[]): Promise<ActionFeedback> => {
    if (entries.length === 0) {
      throw new ValidationError(text.nothingEntered);
    }
    const transactionIds = await addEntries(runtime, entries);
    return {
      message: text.saved(
        new Set(entries.map(({accountId}) => accountId)).size,
      ),
      undo: () => reverseEntries(runtime, transactionIds),
    };
  };

  return (
    <FormPage
      title={text.title}
      subtitle={text.subtitle}
      form={form}
      submitLabel={text.save}
      summary={<RunwayPreview runway={preview.data?.runway} isCompact />}
      onSubmit={saveCheckIn}>
      {form.getValues('rows').map(({accountId}, index) => (
        <CheckInRow
          key={accountId}
          control={form.control}
          index={index}
          account={getAccount(accounts, accountId)}
        />
      ))}
      <Button
        variant="text"
        label={text.otherDate}
        onPress={() => navigation.navigate('UpdateBalance')}
      />
    </FormPage>
  );
};

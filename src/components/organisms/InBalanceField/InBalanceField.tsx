import type {FieldValues} from 'react-hook-form';
import {RowGroup} from '@components/molecules/RowGroup';
import {SwitchField} from '@components/molecules/SwitchField';
import {strings} from '@constants/languages';
import {queryHasUpdateOn} from '@db/queries/statements';
import type {Day} from '@domain/calendar/day';
import type {Account} from '@domain/ledger/account';
import type {Transaction} from '@domain/ledger/transaction';
import {useLiveQuery} from '@hooks/useLiveQuery';
import type {FieldBinding} from '@interfaces/formField';

interface InBalanceFieldProps<
  Values extends FieldValues,
  Output,
> extends FieldBinding<Values, Output, boolean> {
  accounts: Account[];
  date: Day;
  /** The transaction that the form corrects. */
  original?: Transaction;
}

/** Appears only when one of `accounts` has a balance update dated `date`. */
export const InBalanceField = <Values extends FieldValues, Output>({
  control,
  name,
  accounts,
  date,
  original,
}: InBalanceFieldProps<Values, Output>) => {
  const {data: hasUpdate} = useLiveQuery(
    queryHasUpdateOn,
    accounts,
    date,
    original?.date === date ? original.lines[0].position : undefined,
  );
  const text = strings.common.fields;
  return (
    <RowGroup>
      {hasUpdate && (
        <SwitchField
          control={control}
          name={name}
          title={text.isInBalance}
          subtitle={text.isInBalanceHint}
        />
      )}
    </RowGroup>
  );
};

import {useController, type FieldValues} from 'react-hook-form';
import {ChipGroup} from '@components/molecules/ChipGroup';
import {FieldFrame} from '@components/molecules/FieldFrame';
import {strings} from '@constants/languages';
import {
  LEDGER_ACCOUNT_KINDS,
  type LedgerAccountKind,
} from '@domain/ledger/account';
import type {FieldBinding} from '@interfaces/formField';

interface AccountKindFieldProps<
  Values extends FieldValues,
  Output,
> extends FieldBinding<Values, Output, LedgerAccountKind> {
  allowsCard?: boolean;
  onSelect?(kind: LedgerAccountKind): void;
}

const label = strings.accounts.editor.kind;

export const AccountKindField = <Values extends FieldValues, Output>({
  control,
  name,
  allowsCard,
  onSelect,
}: AccountKindFieldProps<Values, Output>) => {
  const {field} = useController({control, name});
  const options = LEDGER_ACCOUNT_KINDS.filter(
    kind => allowsCard || kind !== 'debt',
  ).map(kind => ({
    value: kind,
    label: strings.common.accountKinds[kind],
  }));
  return (
    <FieldFrame label={label}>
      <ChipGroup<LedgerAccountKind>
        label={label}
        options={options}
        value={field.value}
        onChange={kind => {
          field.onChange(kind);
          onSelect?.(kind);
        }}
      />
    </FieldFrame>
  );
};

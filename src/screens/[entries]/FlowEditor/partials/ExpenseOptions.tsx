import {memo} from 'react';
import {useController} from 'react-hook-form';
import {RowGroup} from '@components/molecules/RowGroup';
import {SwitchField} from '@components/molecules/SwitchField';
import {SwitchRow} from '@components/molecules/SwitchRow';
import {strings} from '@constants/languages';
import type {FlowSchemaForm} from '../useFlowForm';

const {common, flows: text} = strings;

export const ExpenseOptions = memo(
  ({control}: Pick<FlowSchemaForm, 'control'>) => {
    const {field: kindField} = useController({control, name: 'kind'});
    return (
      <RowGroup>
        <SwitchField
          control={control}
          name="isOneOff"
          title={common.fields.isOneOff}
          subtitle={common.fields.isOneOffHint}
        />
        <SwitchRow
          title={text.isRefund}
          subtitle={text.isRefundHint}
          value={kindField.value === 'refund'}
          onChange={isRefund =>
            kindField.onChange(isRefund ? 'refund' : 'expense')
          }
        />
      </RowGroup>
    );
  },
);

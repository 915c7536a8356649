import {useWatch} from 'react-hook-form';
import {CategoryField} from '@components/organisms/CategoryField';
import {queryCategorySuggestion} from '@db/queries/categorySuggestion';
import type {CategoryType} from '@domain/ledger/category';
import {useLiveQuery} from '@hooks/useLiveQuery';
import {usePrefill} from '@hooks/usePrefill';
import type {FlowSchemaForm} from '../useFlowForm';

interface SuggestedCategoryFieldProps {
  form: FlowSchemaForm;
  type: CategoryType;
  isCorrection: boolean;
}

/** Follows the suggestion until the user picks a category. */
export const SuggestedCategoryField = ({
  form,
  type,
  isCorrection,
}: SuggestedCategoryFieldProps) => {
  const {control} = form;
  const [note, source, receiptId] = useWatch({
    control,
    name: ['note', 'source', 'receiptId'],
  });
  const {data: suggestion} = useLiveQuery(queryCategorySuggestion, {
    type,
    note,
    source,
    receiptId,
  });
  const markCategoryEdited = usePrefill(
    form,
    'categoryId',
    suggestion?.categoryId ?? null,
    {scope: type, keepsInitialValue: isCorrection},
  );
  return (
    <CategoryField
      control={control}
      name="categoryId"
      type={type}
      suggestion={isCorrection ? null : suggestion}
      onSelect={markCategoryEdited}
    />
  );
};

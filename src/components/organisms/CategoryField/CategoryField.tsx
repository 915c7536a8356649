import {faPlus} from '@fortawesome/free-solid-svg-icons/faPlus';
import {useEffect, useEffectEvent, useState} from 'react';
import {useController, type FieldValues} from 'react-hook-form';
import {FieldFrame} from '@components/molecules/FieldFrame';
import {IconGrid, IconGridCell} from '@components/molecules/IconGrid';
import {getCategoryIcon} from '@constants/icons/categoryIcons';
import {strings} from '@constants/languages';
import type {CategorySuggestion} from '@db/queries/categorySuggestion';
import type {CategoryType} from '@domain/ledger/category';
import {useAppNavigation} from '@hooks/useAppNavigation';
import {useAppStore} from '@hooks/useAppStore';
import {useRuntime} from '@hooks/useRuntime';
import type {FieldBinding} from '@interfaces/formField';

interface CategoryFieldProps<
  Values extends FieldValues,
  Output,
> extends FieldBinding<Values, Output, string | null> {
  type: CategoryType;
  label?: string;
  /** While it is the selected category, the label says where it came from. */
  suggestion?: CategorySuggestion | null;
  /** Fires when the user, rather than the form, changes the value. */
  onSelect?(categoryId: string | null): void;
}

/** Tapping the selected category clears it. One added from here comes back selected. */
export const CategoryField = <Values extends FieldValues, Output>({
  control,
  name,
  type,
  label = strings.common.fields.category,
  suggestion,
  onSelect,
}: CategoryFieldProps<Values, Output>) => {
  const navigation = useAppNavigation();
  const {services} = useRuntime();
  const {field, fieldState} = useController({control, name});
  const categories = useAppStore(state =>
    state.categories.filter(category => category.type === type),
  );
  const selectCategory = (categoryId: string | null) => {
    field.onChange(categoryId);
    onSelect?.(categoryId);
  };

  // The id is chosen here, so that the field recognises the category once saved.
  const [newCategoryId, setNewCategoryId] = useState<string | null>(null);
  const openCategoryEditor = () => {
    const categoryId = services.createId();
    setNewCategoryId(categoryId);
    navigation.navigate('CategoryEditor', {type, categoryId});
  };
  const isNewCategorySaved = categories.some(({id}) => id === newCategoryId);
  const selectNewCategory = useEffectEvent(() => selectCategory(newCategoryId));
  useEffect(() => {
    if (isNewCategorySaved) {
      selectNewCategory();
    }
  }, [isNewCategorySaved]);

  const selectedCategory = categories.find(({id}) => id === field.value);
  const fullLabel =
    suggestion && suggestion.categoryId === selectedCategory?.id
      ? `${label}: ${strings.categories.suggested[suggestion.origin](selectedCategory.name)}`
      : label;
  return (
    <FieldFrame label={fullLabel} errorMessage={fieldState.error?.message}>
      <IconGrid>
        {categories.map(category => (
          <IconGridCell
            key={category.id}
            {...getCategoryIcon(category)}
            label={category.name}
            isSelected={category.id === field.value}
            onPress={() =>
              selectCategory(category.id === field.value ? null : category.id)
            }
          />
        ))}
        <IconGridCell
          icon={faPlus}
          tint="grey"
          label={strings.common.fields.newCategory}
          onPress={openCategoryEditor}
        />
      </IconGrid>
    </FieldFrame>
  );
};

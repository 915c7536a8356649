import {useState} from 'react';
import {useController} from 'react-hook-form';
import {saveCategory} from '@actions/categories';
import {
  createCategorySchema,
  type CategoryFormValues,
} from '@actions/forms/categoryForm';
import {IconTile} from '@components/atoms/IconTile';
import {FieldFrame} from '@components/molecules/FieldFrame';
import {IconGrid, IconGridCell} from '@components/molecules/IconGrid';
import {TextField} from '@components/molecules/TextField';
import {FormPage} from '@components/templates/FormPage';
import {CATEGORY_ICONS, getCategoryIcon} from '@constants/icons/categoryIcons';
import {strings} from '@constants/languages';
import {useRuntime} from '@hooks/useRuntime';
import {useSchemaForm} from '@hooks/useSchemaForm';
import type {RootScreenProps} from '@interfaces/routes';

const text = strings.categories;
const DEFAULT_ICON = 'tag';

/** Edits the category `categoryId`, or adds one if no category has that id. */
export const CategoryEditorScreen = ({
  route,
}: RootScreenProps<'CategoryEditor'>) => {
  const {type, categoryId} = route.params;
  const runtime = useRuntime();
  const [original] = useState(() =>
    runtime.store.getState().categories.find(({id}) => id === categoryId),
  );
  const form = useSchemaForm(createCategorySchema, {
    name: original?.name ?? '',
    type,
    icon: original?.icon ?? DEFAULT_ICON,
  });
  const {control} = form;
  const {field: iconField} = useController({control, name: 'icon'});

  const submitCategory = async (values: CategoryFormValues) => {
    await saveCategory(runtime, values, categoryId);
    return {message: (original ? text.saved : text.added)(values.name)};
  };

  return (
    <FormPage
      title={original ? text.editTitle : text.addTitle}
      subtitle={text.editorSubtitles[type]}
      form={form}
      submitLabel={text.save}
      onSubmit={submitCategory}>
      <TextField
        control={control}
        name="name"
        label={strings.common.fields.name}
        hint={text.nameHint}
        leading={
          <IconTile {...getCategoryIcon({icon: iconField.value})} size={32} />
        }
        autoFocus={!original}
      />
      <FieldFrame label={text.icon}>
        <IconGrid>
          {Object.entries(CATEGORY_ICONS).map(([iconKey, tintedIcon]) => (
            <IconGridCell
              key={iconKey}
              {...tintedIcon}
              label={text.icons[iconKey] ?? iconKey}
              isSelected={iconKey === iconField.value}
              isCompact
              onPress={() => iconField.onChange(iconKey)}
            />
          ))}
        </IconGrid>
      </FieldFrame>
    </FormPage>
  );
};

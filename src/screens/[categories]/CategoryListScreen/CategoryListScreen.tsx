import {faPlus} from '@fortawesome/free-solid-svg-icons/faPlus';
import {useState} from 'react';
import {Footnote} from '@components/atoms/Footnote';
import {IconGrid, IconGridCell} from '@components/molecules/IconGrid';
import {PillTabs} from '@components/molecules/PillTabs';
import {Page} from '@components/templates/Page';
import {PageScroll} from '@components/templates/PageScroll';
import {getCategoryIcon} from '@constants/icons/categoryIcons';
import {strings} from '@constants/languages';
import type {CategoryType} from '@domain/ledger/category';
import {useAppNavigation} from '@hooks/useAppNavigation';
import {useAppStore} from '@hooks/useAppStore';

const text = strings.categories;
const TABS = [
  {value: 'expense', label: text.tabs.expense},
  {value: 'income', label: text.tabs.income},
] as const;

export const CategoryListScreen = () => {
  const navigation = useAppNavigation();
  const [type, setType] = useState<CategoryType>('expense');
  const categories = useAppStore(state =>
    state.categories.filter(category => category.type === type),
  );
  const openEditor = (categoryId?: string) =>
    navigation.navigate('CategoryEditor', {type, categoryId});
  return (
    <Page title={text.title} subtitle={text.subtitle}>
      <PageScroll>
        <PillTabs tabs={TABS} value={type} onChange={setType} />
        <IconGrid>
          {categories.map(category => (
            <IconGridCell
              key={category.id}
              {...getCategoryIcon(category)}
              label={category.name}
              onPress={() => openEditor(category.id)}
            />
          ))}
          <IconGridCell
            icon={faPlus}
            tint="grey"
            label={strings.common.fields.newCategory}
            onPress={() => openEditor()}
          />
        </IconGrid>
        <Footnote>{text.listHint}</Footnote>
      </PageScroll>
    </Page>
  );
};

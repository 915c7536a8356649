import {CategoryEditorScreen} from '@screens/[categories]/CategoryEditorScreen';

export const CATEGORIES_ROUTES = {
  CategoryEditor: CategoryEditorScreen,
};

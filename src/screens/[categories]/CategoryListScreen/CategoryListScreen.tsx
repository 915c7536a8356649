import {Page} from '@components/templates/Page';

export const CategoryListScreen = () => <Page title="CategoryList" />;

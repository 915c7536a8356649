import {Page} from '@components/templates/Page';

export const CategoryEditorScreen = () => <Page title="CategoryEditor" />;

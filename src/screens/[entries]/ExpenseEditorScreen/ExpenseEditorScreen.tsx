import {Page} from '@components/templates/Page';

export const ExpenseEditorScreen = () => <Page title="ExpenseEditor" />;

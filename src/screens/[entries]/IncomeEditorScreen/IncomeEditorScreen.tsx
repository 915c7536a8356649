import {Page} from '@components/templates/Page';

export const IncomeEditorScreen = () => <Page title="IncomeEditor" />;

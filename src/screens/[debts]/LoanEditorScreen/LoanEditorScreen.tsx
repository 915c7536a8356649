import {Page} from '@components/templates/Page';

export const LoanEditorScreen = () => <Page title="LoanEditor" />;

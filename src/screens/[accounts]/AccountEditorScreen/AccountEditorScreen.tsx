import {Page} from '@components/templates/Page';

export const AccountEditorScreen = () => <Page title="AccountEditor" />;

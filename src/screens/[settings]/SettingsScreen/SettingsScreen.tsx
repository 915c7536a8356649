import {Page} from '@components/templates/Page';

export const SettingsScreen = () => <Page title="Settings" />;

import {Page} from '@components/templates/Page';

export const ScannerScreen = () => <Page title="Scanner" />;

import {Page} from '@components/templates/Page';

export const UpdateBalanceScreen = () => <Page title="UpdateBalance" />;

import {Page} from '@components/templates/Page';

export const AccountDetailScreen = () => <Page title="AccountDetail" />;

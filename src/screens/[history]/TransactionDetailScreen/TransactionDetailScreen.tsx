import {Page} from '@components/templates/Page';

export const TransactionDetailScreen = () => <Page title="TransactionDetail" />;

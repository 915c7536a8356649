import {Page} from '@components/templates/Page';

export const ReceiptDetailScreen = () => <Page title="ReceiptDetail" />;

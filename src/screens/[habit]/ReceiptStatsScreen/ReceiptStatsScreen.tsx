import {Page} from '@components/templates/Page';

export const ReceiptStatsScreen = () => <Page title="ReceiptStats" />;

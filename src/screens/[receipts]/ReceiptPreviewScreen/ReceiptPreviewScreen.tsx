import {Page} from '@components/templates/Page';

export const ReceiptPreviewScreen = () => <Page title="ReceiptPreview" />;

import {PageScroll} from '@components/templates/PageScroll';

export const ReceiptListScreen = () => <PageScroll />;

import {PageScroll} from '@components/templates/PageScroll';

export const HistoryScreen = () => <PageScroll />;

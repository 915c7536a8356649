import {PageScroll} from '@components/templates/PageScroll';

export const SpendingScreen = () => <PageScroll />;

import {PageScroll} from '@components/templates/PageScroll';

export const DebtListScreen = () => <PageScroll />;

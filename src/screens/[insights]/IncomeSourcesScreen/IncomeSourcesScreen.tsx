import {PageScroll} from '@components/templates/PageScroll';

export const IncomeSourcesScreen = () => <PageScroll />;

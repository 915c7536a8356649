import {PageScroll} from '@components/templates/PageScroll';

export const TrendScreen = () => <PageScroll />;

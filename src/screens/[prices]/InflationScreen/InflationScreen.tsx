import {PageScroll} from '@components/templates/PageScroll';

export const InflationScreen = () => <PageScroll />;

import {Page} from '@components/templates/Page';

export const RatesScreen = () => <Page title="Rates" />;

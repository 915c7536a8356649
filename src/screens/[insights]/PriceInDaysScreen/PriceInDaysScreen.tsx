import {Page} from '@components/templates/Page';

export const PriceInDaysScreen = () => <Page title="PriceInDays" />;

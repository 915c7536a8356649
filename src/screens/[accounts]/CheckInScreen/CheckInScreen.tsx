import {Page} from '@components/templates/Page';

export const CheckInScreen = () => <Page title="CheckIn" />;

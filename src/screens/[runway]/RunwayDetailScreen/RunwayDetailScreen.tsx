import {Page} from '@components/templates/Page';

export const RunwayDetailScreen = () => <Page title="RunwayDetail" />;

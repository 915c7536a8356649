import {Page} from '@components/templates/Page';

export const PathScreen = () => <Page title="Path" />;

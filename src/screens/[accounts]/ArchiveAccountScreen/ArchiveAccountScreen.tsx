import {Page} from '@components/templates/Page';

export const ArchiveAccountScreen = () => <Page title="ArchiveAccount" />;

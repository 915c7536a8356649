import {Page} from '@components/templates/Page';

export const StreakScreen = () => <Page title="Streak" />;

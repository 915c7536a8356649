import {Page} from '@components/templates/Page';

export const MonthEntriesScreen = () => <Page title="MonthEntries" />;

import {PageScroll} from '@components/templates/PageScroll';

export const AccountListScreen = () => <PageScroll />;

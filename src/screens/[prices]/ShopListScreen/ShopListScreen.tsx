import {PageScroll} from '@components/templates/PageScroll';

export const ShopListScreen = () => <PageScroll />;

import {PageScroll} from '@components/templates/PageScroll';

export const ProductListScreen = () => <PageScroll />;

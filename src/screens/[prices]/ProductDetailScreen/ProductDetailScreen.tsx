import {Page} from '@components/templates/Page';

export const ProductDetailScreen = () => <Page title="ProductDetail" />;

import {ManualPriceEditorScreen} from '@screens/[prices]/ManualPriceEditorScreen';
import {MergeProductScreen} from '@screens/[prices]/MergeProductScreen';
import {NewProductScreen} from '@screens/[prices]/NewProductScreen';
import {ProductDetailScreen} from '@screens/[prices]/ProductDetailScreen';
import {ProductEditorScreen} from '@screens/[prices]/ProductEditorScreen';
import {ShopDetailScreen} from '@screens/[prices]/ShopDetailScreen';
import {TrackProductScreen} from '@screens/[prices]/TrackProductScreen';

export const PRICES_ROUTES = {
  ManualPriceEditor: ManualPriceEditorScreen,
  MergeProduct: MergeProductScreen,
  NewProduct: NewProductScreen,
  ProductDetail: ProductDetailScreen,
  ProductEditor: ProductEditorScreen,
  ShopDetail: ShopDetailScreen,
  TrackProduct: TrackProductScreen,
};

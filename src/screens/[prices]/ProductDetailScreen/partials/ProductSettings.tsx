import {faCodeMerge} from '@fortawesome/free-solid-svg-icons/faCodeMerge';
import {faLink} from '@fortawesome/free-solid-svg-icons/faLink';
import {faPen} from '@fortawesome/free-solid-svg-icons/faPen';
import {TextLink} from '@components/atoms/TextLink';
import {ListRow} from '@components/molecules/ListRow';
import {RowGroup} from '@components/molecules/RowGroup';
import {SectionTitle} from '@components/molecules/SectionTitle';
import {strings} from '@constants/languages';
import type {ProductDetail} from '@db/queries/prices/productDetail';
import {isSoldLoose} from '@domain/prices/product';
import {useAppNavigation} from '@hooks/useAppNavigation';
import {useAppStore} from '@hooks/useAppStore';
import {useRuntime} from '@hooks/useRuntime';
import {formatQuantity} from '@utils/formatPrices';
import {useProductActions} from '../../useProductActions';

const text = strings.productDetail;

export const ProductSettings = ({detail}: {detail: ProductDetail}) => {
  const {product, mergedProducts} = detail;
  const navigation = useAppNavigation();
  const {decimalMark} = useRuntime().services;
  const {separateMergedProduct} = useProductActions();
  const categoryName = useAppStore(
    ({categories}) =>
      categories.find(({id}) => id === product.categoryId)?.name,
  );
  const noSizeText = isSoldLoose(product) ? text.soldLoose : text.noPackSize;
  const sizeText = product.packSize
    ? text.pack(formatQuantity(product.packSize, product.unit, decimalMark))
    : noSizeText;
  const params = {productId: product.id};
  return (
    <>
      <SectionTitle title={text.about} />
      <RowGroup>
        <ListRow
          icon={faPen}
          tint="blue"
          title={text.edit}
          subtitle={`${sizeText} · ${categoryName ?? text.noCategory}`}
          onPress={() => navigation.navigate('ProductEditor', params)}
        />
        <ListRow
          icon={faCodeMerge}
          tint="teal"
          title={strings.products.merge.title}
          subtitle={text.mergeHint}
          onPress={() => navigation.navigate('MergeProduct', params)}
        />
        {mergedProducts.map(merged => (
          <ListRow
            key={merged.id}
            icon={faLink}
            tint="grey"
            title={merged.name}
            subtitle={text.mergedName}
            trailing={
              <TextLink
                label={text.separate}
                onPress={() => separateMergedProduct(merged)}
              />
            }
          />
        ))}
      </RowGroup>
    </>
  );
};

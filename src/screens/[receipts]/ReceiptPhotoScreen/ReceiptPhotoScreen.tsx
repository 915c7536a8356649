import {faCamera} from '@fortawesome/free-solid-svg-icons/faCamera';
import {faShareNodes} from '@fortawesome/free-solid-svg-icons/faShareNodes';
import {ButtonRow} from '@components/molecules/ButtonRow';
import {Notice} from '@components/molecules/Notice';
import {QueryBoundary} from '@components/molecules/QueryBoundary';
import {Page} from '@components/templates/Page';
import {PageScroll} from '@components/templates/PageScroll';
import {strings} from '@constants/languages';
import {queryReceipt} from '@db/queries/receipts';
import type {Receipt} from '@domain/receipts/receipt';
import {useAppNavigation} from '@hooks/useAppNavigation';
import {useLiveQuery} from '@hooks/useLiveQuery';
import type {RootScreenProps} from '@interfaces/routes';
import {getReceiptTitle} from '@utils/describeReceipt';
import {ReceiptLoader} from '../partials/ReceiptLoader';
import {useShareFile} from '../partials/useShareFile';
import {useStoredImage} from '../partials/useStoredImage';
import {ZoomableImage} from './partials/ZoomableImage';

const text = strings.receipts.detail;

const PhotoPage = ({receipt}: {receipt: Receipt}) => {
  const navigation = useAppNavigation();
  const shareFile = useShareFile();
  const {id: receiptId, imagePath} = receipt;
  const query = useStoredImage(imagePath);
  return (
    <Page
      title={text.photo}
      subtitle={getReceiptTitle(receipt)}
      footer={
        <ButtonRow
          buttons={[
            {
              variant: 'secondary',
              icon: faCamera,
              label: text.replacePhoto,
              onPress: () =>
                navigation.push('Scanner', {isPhotoOnly: true, receiptId}),
            },
            {
              icon: faShareNodes,
              label: text.sharePhoto,
              disabled: !query.data,
              onPress: () => imagePath && shareFile(imagePath, 'image/jpeg'),
            },
          ]}
        />
      }>
      <QueryBoundary query={query}>
        {image =>
          image ? (
            <ZoomableImage {...image} />
          ) : (
            <PageScroll>
              <Notice tone="warning" message={text.missingFile} />
            </PageScroll>
          )
        }
      </QueryBoundary>
    </Page>
  );
};

export const ReceiptPhotoScreen = ({
  route,
}: RootScreenProps<'ReceiptPhoto'>) => (
  <ReceiptLoader query={useLiveQuery(queryReceipt, route.params.receiptId)}>
    {receipt => <PhotoPage receipt={receipt} />}
  </ReceiptLoader>
);

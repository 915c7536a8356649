import {faCamera} from '@fortawesome/free-solid-svg-icons/faCamera';
import {useState} from 'react';
import {Button} from '@components/atoms/Button';
import {EmptyState} from '@components/molecules/EmptyState';
import {Page} from '@components/templates/Page';
import {PageScroll} from '@components/templates/PageScroll';
import {strings} from '@constants/languages';
import {queryReceipt} from '@db/queries/receipts';
import {useLiveQuery} from '@hooks/useLiveQuery';
import type {RootScreenProps} from '@interfaces/routes';
import {ReceiptLoader} from '../partials/ReceiptLoader';
import {WarrantyForm} from './partials/WarrantyForm';

const text = strings.receipts.warranty;

export const WarrantyEditorScreen = ({
  navigation,
  route,
}: RootScreenProps<'WarrantyEditor'>) => {
  const {receiptId} = route.params;
  const query = useLiveQuery(queryReceipt, receiptId);
  const [isAskingForPhoto, setIsAskingForPhoto] = useState(false);
  if (isAskingForPhoto) {
    return (
      <Page title={text.title} subtitle={query.data?.shopName}>
        <PageScroll>
          <EmptyState
            icon={faCamera}
            tint="green"
            title={text.photoTitle}
            message={text.photoMessage}
            action={{
              label: strings.receipts.detail.addPhoto,
              onPress: () =>
                navigation.replace('Scanner', {isPhotoOnly: true, receiptId}),
            }}>
            <Button
              variant="secondary"
              label={text.skipPhoto}
              onPress={navigation.goBack}
            />
          </EmptyState>
        </PageScroll>
      </Page>
    );
  }
  return (
    <ReceiptLoader query={query}>
      {receipt => (
        <WarrantyForm
          receipt={receipt}
          onPhotoNeeded={() => setIsAskingForPhoto(true)}
        />
      )}
    </ReceiptLoader>
  );
};

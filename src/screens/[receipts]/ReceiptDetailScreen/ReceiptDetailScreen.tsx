import {faPen} from '@fortawesome/free-solid-svg-icons/faPen';
import {faStore} from '@fortawesome/free-solid-svg-icons/faStore';
import {deleteReceipt} from '@actions/receipts/editReceipt';
import {ListRow} from '@components/molecules/ListRow';
import {Notice} from '@components/molecules/Notice';
import {RowGroup} from '@components/molecules/RowGroup';
import {Page} from '@components/templates/Page';
import {PageScroll} from '@components/templates/PageScroll';
import {strings} from '@constants/languages';
import {
  queryReceiptDetail,
  type ReceiptDetail,
} from '@db/queries/receiptDetail';
import {toDay} from '@domain/calendar/day';
import {getReceiptMoney} from '@domain/receipts/receipt';
import {useAction} from '@hooks/useAction';
import {useAppNavigation} from '@hooks/useAppNavigation';
import {useAppStore} from '@hooks/useAppStore';
import {useLiveQuery} from '@hooks/useLiveQuery';
import {useRuntime} from '@hooks/useRuntime';
import type {RootScreenProps} from '@interfaces/routes';
import {joinCaptions} from '@utils/describeLine';
import {formatReceiptTime, getReceiptTitle} from '@utils/describeReceipt';
import {formatDay} from '@utils/formatDate';
import {CollapsibleItems} from '../partials/CollapsibleItems';
import {PhotoThumbnail} from '../partials/PhotoThumbnail';
import {ReceiptLoader} from '../partials/ReceiptLoader';
import {TotalPanel} from '../partials/TotalPanel';
import {DeleteReceiptButton} from './partials/DeleteReceiptButton';
import {LogTotalFooter} from './partials/LogTotalFooter';
import {LookupNotice} from './partials/LookupNotice';
import {ReceiptRows} from './partials/ReceiptRows';

const text = strings.receipts;
/** Keeps the total, which follows the items, visible without scrolling. */
const MAX_ROW_COUNT = 5;

const ReceiptPage = ({
  detail,
  onDelete,
}: {
  detail: ReceiptDetail;
  onDelete(reversesExpense: boolean): void;
}) => {
  const navigation = useAppNavigation();
  const today = useAppStore(state => state.today);
  const {receipt, items, expense} = detail;
  const {id: receiptId, shopId, shopName} = receipt;
  const money = getReceiptMoney(receipt);
  return (
    <Page
      title={getReceiptTitle(receipt)}
      subtitle={joinCaptions([
        receipt.shopCity,
        formatReceiptTime(receipt, today),
      ])}
      footer={
        money &&
        money.amount !== 0 &&
        !expense && <LogTotalFooter detail={detail} money={money} />
      }>
      <PageScroll>
        <LookupNotice receipt={receipt} />
        {money && (
          <CollapsibleItems
            items={items}
            maxRowCount={MAX_ROW_COUNT}
            currency={money.currency}
            date={receipt.date}
            receiptId={receiptId}
          />
        )}
        <TotalPanel receipt={receipt} />
        <ReceiptRows receipt={receipt} expense={expense} />
        <PhotoThumbnail receipt={receipt} />
        {receipt.purgedAt !== null && (
          <Notice
            message={text.detail.purged(
              formatDay(toDay(receipt.purgedAt), today),
            )}
          />
        )}
        <RowGroup>
          {money && receipt.fiscalId === null && (
            <ListRow
              icon={faPen}
              tint="gold"
              title={text.detail.editDetails}
              subtitle={text.editor.subtitle}
              onPress={() => navigation.push('ReceiptEditor', {receiptId})}
            />
          )}
          {shopId !== null && shopName !== null && (
            <ListRow
              icon={faStore}
              tint="teal"
              title={text.detail.renameShop}
              subtitle={text.detail.renameShopHint}
              onPress={() =>
                navigation.navigate('RenameShop', {shopId, name: shopName})
              }
            />
          )}
        </RowGroup>
        <DeleteReceiptButton
          hasExpense={expense !== null}
          onDelete={onDelete}
        />
      </PageScroll>
    </Page>
  );
};

export const ReceiptDetailScreen = ({
  navigation,
  route,
}: RootScreenProps<'ReceiptDetail'>) => {
  const runtime = useRuntime();
  const {runAction} = useAction();
  const {receiptId} = route.params;
  const handleDelete = (reversesExpense: boolean) =>
    runAction(async () => {
      await deleteReceipt(runtime, receiptId, {reversesExpense});
      navigation.goBack();
      return {message: text.removal.done};
    });
  return (
    <ReceiptLoader query={useLiveQuery(queryReceiptDetail, receiptId)}>
      {detail => (
        <ReceiptPage
          key={detail.receipt.id}
          detail={detail}
          onDelete={handleDelete}
        />
      )}
    </ReceiptLoader>
  );
};

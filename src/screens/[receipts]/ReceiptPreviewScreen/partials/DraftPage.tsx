import {faFilePdf} from '@fortawesome/free-solid-svg-icons/faFilePdf';
import {faLink} from '@fortawesome/free-solid-svg-icons/faLink';
import {faReceipt} from '@fortawesome/free-solid-svg-icons/faReceipt';
import {useMemo, type ReactNode} from 'react';
import {ActivityIndicator} from 'react-native';
import type {ScanInput} from '@actions/receipts/drafts';
import {EmptyState} from '@components/molecules/EmptyState';
import {ListRow} from '@components/molecules/ListRow';
import {RowGroup} from '@components/molecules/RowGroup';
import {Page} from '@components/templates/Page';
import {PageScroll} from '@components/templates/PageScroll';
import {strings} from '@constants/languages';
import {queryReceipt} from '@db/queries/receipts';
import {findReceiptLink} from '@domain/receipts/link';
import {getLinkFields, getPurchaseFields} from '@domain/receipts/receipt';
import {useAppStore} from '@hooks/useAppStore';
import {useColors} from '@hooks/useColors';
import {useLiveQuery} from '@hooks/useLiveQuery';
import {joinCaptions} from '@utils/describeLine';
import {formatReceiptTime} from '@utils/describeReceipt';
import {CollapsibleItems} from '../../partials/CollapsibleItems';
import {TotalPanel} from '../../partials/TotalPanel';
import type {Draft} from '../useReceiptPreview';

interface DraftPageProps {
  input: ScanInput;
  draft: Draft | null;
  isConfirmed: boolean;
  footer: ReactNode;
}

const text = strings.scan.preview;
const MAX_ROW_COUNT = 15;

const readLinkFields = (input: ScanInput) => {
  const result = 'text' in input ? findReceiptLink(input.text) : null;
  return result?.status === 'supported' ? getLinkFields(result.link) : null;
};

/** Shows what the code states at once, and the items when they arrive. */
export const DraftPage = ({
  input,
  draft,
  isConfirmed,
  footer,
}: DraftPageProps) => {
  const colors = useColors();
  const today = useAppStore(state => state.today);
  const {data: stored} = useLiveQuery(queryReceipt, draft?.receiptId ?? '');
  const inputFields = useMemo(() => readLinkFields(input), [input]);
  const resolved = draft?.resolved;
  const linkFields = stored?.fiscalId ? stored : inputFields;
  const purchase = linkFields && {
    ...linkFields,
    ...(resolved && getPurchaseFields(resolved)),
  };
  const isUnreadPdf = input.source === 'pdf' && !purchase;
  const timeText = purchase && formatReceiptTime(purchase, today);
  return (
    <Page
      title={stored?.shopName ?? resolved?.shop.name ?? text.title}
      subtitle={
        isUnreadPdf
          ? text.pdfSubtitle
          : joinCaptions([stored?.shopCity ?? resolved?.shop.city, timeText])
      }
      footer={footer}>
      <PageScroll>
        {purchase && <TotalPanel receipt={purchase} />}
        {purchase && resolved && (
          <CollapsibleItems
            items={resolved.items}
            maxRowCount={MAX_ROW_COUNT}
            currency={resolved.currency}
            date={purchase.date}
          />
        )}
        {isConfirmed && !resolved && (
          <RowGroup>
            <ListRow
              icon={isUnreadPdf ? faFilePdf : faReceipt}
              tint="blue"
              title={isUnreadPdf ? text.waitingPdfTitle : text.waitingTitle}
              subtitle={text.waiting}
              trailing={
                <ActivityIndicator
                  aria-label={strings.common.loading}
                  color={colors.textMuted}
                />
              }
            />
          </RowGroup>
        )}
        {!isConfirmed && (
          <EmptyState
            icon={isUnreadPdf ? faFilePdf : faLink}
            tint="blue"
            title={isUnreadPdf ? text.externalPdfTitle : text.externalLinkTitle}
            message={isUnreadPdf ? strings.scan.pdfPrivacy : text.externalLink}
          />
        )}
      </PageScroll>
    </Page>
  );
};

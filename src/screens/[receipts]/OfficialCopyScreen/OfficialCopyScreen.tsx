import {faFileInvoice} from '@fortawesome/free-solid-svg-icons/faFileInvoice';
import {useState} from 'react';
import {EmptyState} from '@components/molecules/EmptyState';
import {Page} from '@components/templates/Page';
import {PageScroll} from '@components/templates/PageScroll';
import {strings} from '@constants/languages';
import {parseReceiptLink} from '@domain/receipts/link';
import {useRuntime} from '@hooks/useRuntime';
import type {RootScreenProps} from '@interfaces/routes';

const text = strings.receipts.detail;

export const OfficialCopyScreen = ({
  route,
}: RootScreenProps<'OfficialCopy'>) => {
  const {WebPage} = useRuntime().services.views;
  const [hasFailed, setHasFailed] = useState(false);
  // A restored backup can hold any URL, so the link is rebuilt on the authority's host.
  const result = parseReceiptLink(route.params.url);
  const link = result.status === 'supported' ? result.link : null;
  return (
    <Page title={text.officialCopy} subtitle={link?.host}>
      {link && !hasFailed ? (
        <WebPage
          url={link.officialUrl}
          allowedHost={link.host}
          onError={() => setHasFailed(true)}
        />
      ) : (
        <PageScroll>
          <EmptyState
            icon={faFileInvoice}
            tint="orange"
            title={text.officialCopyFailedTitle}
            message={text.officialCopyFailed}
            action={{
              label: strings.common.retry,
              onPress: () => setHasFailed(false),
            }}
          />
        </PageScroll>
      )}
    </Page>
  );
};

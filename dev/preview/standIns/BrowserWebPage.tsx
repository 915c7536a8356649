import {Notice} from '@components/molecules/Notice';
import {PageScroll} from '@components/templates/PageScroll';
import type {WebPageProps} from '@interfaces/nativeViews';

export const BrowserWebPage = ({url}: WebPageProps) => (
  <PageScroll>
    <Notice
      message={`The preview loads no outside page. A phone opens ${url}`}
    />
  </PageScroll>
);

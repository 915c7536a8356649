import {Page} from '@components/templates/Page';
import {PageScroll} from '@components/templates/PageScroll';
import {strings} from '@constants/languages';
import {useAppStore} from '@hooks/useAppStore';
import {useNow} from '@hooks/useNow';
import {AccountCaveats} from './partials/AccountCaveats';
import {BurnRows} from './partials/BurnRows';
import {FundsRows} from './partials/FundsRows';
import {RunwayAdvice} from './partials/RunwayAdvice';
import {RunwayEquation} from './partials/RunwayEquation';

const text = strings.runwayDetail;
const TICK_INTERVAL_MS = 10_000;

export const RunwayDetailScreen = () => {
  const now = useNow(TICK_INTERVAL_MS);
  const runway = useAppStore(state => state.runway);
  const {estimate} = runway;
  return (
    <Page title={text.title} subtitle={text.subtitle}>
      <PageScroll>
        {estimate && <RunwayEquation countdown={estimate} now={now} />}
        <RunwayAdvice runway={runway} now={now} />
        <FundsRows runway={runway} now={now} />
        {estimate && <BurnRows estimate={estimate} />}
        <AccountCaveats runway={runway} />
      </PageScroll>
    </Page>
  );
};

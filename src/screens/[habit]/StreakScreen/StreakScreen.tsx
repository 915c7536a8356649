import {QueryBoundary} from '@components/molecules/QueryBoundary';
import {Page} from '@components/templates/Page';
import {PageScroll} from '@components/templates/PageScroll';
import {strings} from '@constants/languages';
import {useStreak} from '@hooks/useStreak';
import {CadencePanel} from './partials/CadencePanel';
import {FreezePanel} from './partials/FreezePanel';
import {StreakCalendar} from './partials/StreakCalendar';
import {StreakSummary} from './partials/StreakSummary';

export const StreakScreen = () => (
  <Page title={strings.streak.title} subtitle={strings.streak.subtitle}>
    <PageScroll>
      <QueryBoundary query={useStreak()}>
        {streak => (
          <>
            <StreakSummary streak={streak} />
            <FreezePanel streak={streak} />
            <StreakCalendar key={streak.cadence} streak={streak} />
            <CadencePanel />
          </>
        )}
      </QueryBoundary>
    </PageScroll>
  </Page>
);

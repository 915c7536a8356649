import {reloadOverview} from '@actions/commitWrite';
import {Notice} from '@components/molecules/Notice';
import {Page} from '@components/templates/Page';
import {PageScroll} from '@components/templates/PageScroll';
import {strings} from '@constants/languages';
import {useAppStore} from '@hooks/useAppStore';
import {useRuntime} from '@hooks/useRuntime';
import {formatDayPattern} from '@utils/formatDate';
import {DueReminders} from './partials/DueReminders';
import {HomeButtons} from './partials/HomeButtons';
import {HomeRows} from './partials/HomeRows';
import {NextStepCard} from './partials/NextStepCard';
import {RunwayCard} from './partials/RunwayCard';
import {StreakPill} from './partials/StreakPill';

export const HomeScreen = () => {
  const runtime = useRuntime();
  const today = useAppStore(state => state.today);
  const isOutOfDate = useAppStore(state => state.refreshError !== null);
  return (
    <Page
      title={strings.home.title}
      subtitle={formatDayPattern(today, 'EEEE, d MMM')}
      trailing={<StreakPill />}>
      <PageScroll>
        {isOutOfDate && (
          <Notice
            tone="warning"
            message={strings.home.outOfDate}
            action={{
              label: strings.common.retry,
              onPress: () => reloadOverview(runtime),
            }}
          />
        )}
        <RunwayCard />
        <HomeButtons />
        <DueReminders />
        <NextStepCard />
        <HomeRows />
      </PageScroll>
    </Page>
  );
};

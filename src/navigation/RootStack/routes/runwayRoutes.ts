import {StreakScreen} from '@screens/[habit]/StreakScreen';
import {RunwayDetailScreen} from '@screens/[runway]/RunwayDetailScreen';

export const RUNWAY_ROUTES = {
  RunwayDetail: RunwayDetailScreen,
  StreakDetail: StreakScreen,
};

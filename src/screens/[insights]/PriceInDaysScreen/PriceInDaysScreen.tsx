import {LockedState} from '@components/organisms/LockedState';
import {Page} from '@components/templates/Page';
import {PageScroll} from '@components/templates/PageScroll';
import {strings} from '@constants/languages';
import {useAppStore} from '@hooks/useAppStore';
import {PriceCalculator} from './partials/PriceCalculator';

export const PriceInDaysScreen = () => {
  const countdown = useAppStore(({runway}) => runway.estimate);
  return (
    <Page
      title={strings.navigation.menu.PriceInDays}
      subtitle={strings.insights.priceInDays.subtitle}>
      <PageScroll>
        {countdown && countdown.burnPerDay > 0 ? (
          <PriceCalculator countdown={countdown} />
        ) : (
          <LockedState step="priceInDays" />
        )}
      </PageScroll>
    </Page>
  );
};

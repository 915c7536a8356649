import {AppText} from '@components/atoms/AppText';
import {Button} from '@components/atoms/Button';
import {strings} from '@constants/languages';
import {useAppNavigation} from '@hooks/useAppNavigation';
import {useAppStore} from '@hooks/useAppStore';
import {getAccountsRoute} from '@utils/menuRoutes';

const text = strings.insights.trend;

export const EmptyTrend = ({isInfinite}: {isInfinite: boolean}) => {
  const navigation = useAppNavigation();
  const hasAccounts = useAppStore(({runway}) => runway.startDay !== null);
  return hasAccounts ? (
    <>
      <AppText color="textMuted">
        {isInfinite ? text.noSpending : text.noHistory}
      </AppText>
      <Button
        label={text.updateBalance}
        onPress={() => navigation.navigate('UpdateBalance')}
      />
    </>
  ) : (
    <>
      <AppText color="textMuted">{text.noAccounts}</AppText>
      <Button
        label={text.openAccounts}
        onPress={() =>
          navigation.popTo('Menu', getAccountsRoute({screen: 'Accounts'}))
        }
      />
    </>
  );
};

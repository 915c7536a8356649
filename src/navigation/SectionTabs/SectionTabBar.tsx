import type {MaterialTopTabBarProps} from '@react-navigation/material-top-tabs';
import {Keyboard, StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {PageHeader} from '@components/molecules/PageHeader';
import {PillTabs} from '@components/molecules/PillTabs';
import {strings} from '@constants/languages';
import {SPACING} from '@constants/theme/metrics';
import {sumBy} from '@domain/collections';
import {useAppStore} from '@hooks/useAppStore';
import {useLens} from '@hooks/useLens';

const text = strings.navigation;
type SectionName = keyof typeof text.sections;

const AccountsTotal = () => {
  const {formatAmount, toHomeMoney} = useLens();
  const total = useAppStore(({accounts, converter, settings}) =>
    sumBy(
      accounts.filter(({kind}) => kind !== 'debt'),
      ({balance, currency}) =>
        converter.convertMoney(
          {amount: balance, currency},
          settings.homeCurrency,
        ) ?? 0,
    ),
  );
  return text.accountsTotal(formatAmount(toHomeMoney(total)));
};

export const SectionTabBar = ({
  title,
  state,
  navigation,
}: MaterialTopTabBarProps & {title: string}) => {
  const insets = useSafeAreaInsets();
  const names = state.routeNames as SectionName[];
  const activeName = names[state.index]!;
  return (
    <View style={{paddingTop: insets.top}}>
      <PageHeader
        title={title}
        subtitle={
          activeName === 'Accounts' ? (
            <AccountsTotal />
          ) : (
            text.subtitles[activeName]
          )
        }
      />
      <View style={styles.tabs}>
        <PillTabs
          tabs={names.map(name => ({value: name, label: text.sections[name]}))}
          value={activeName}
          onChange={name => {
            Keyboard.dismiss();
            navigation.navigate(name);
          }}
        />
      </View>
    </View>
  );
};

const styles = StyleSheet.create({
  tabs: {paddingHorizontal: SPACING.lg, paddingBottom: SPACING.sm},
});

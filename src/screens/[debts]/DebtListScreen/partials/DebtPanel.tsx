import type {PropsWithChildren} from 'react';
import {StyleSheet, View} from 'react-native';
import {Badge} from '@components/atoms/Badge';
import {Button, type ButtonAction} from '@components/atoms/Button';
import {Panel} from '@components/atoms/Panel';
import {TextLink} from '@components/atoms/TextLink';
import {Amount} from '@components/molecules/Amount';
import {ListRow} from '@components/molecules/ListRow';
import {getAccountIcon} from '@constants/icons/accountIcons';
import {strings} from '@constants/languages';
import {SPACING} from '@constants/theme/metrics';
import type {Account} from '@domain/ledger/account';
import {useAppNavigation} from '@hooks/useAppNavigation';

interface DebtPanelProps extends PropsWithChildren {
  account: Account;
  subtitle: string;
  mainAction?: ButtonAction;
}

const text = strings.debts;

/** The frame that loans and cards share: the balance above, the actions below. */
export const DebtPanel = ({
  account,
  subtitle,
  mainAction,
  children,
}: DebtPanelProps) => {
  const navigation = useAppNavigation();
  const {id: accountId, name, balance, currency} = account;
  const links = [
    {label: text.update, routeName: 'UpdateBalance'},
    {label: text.history, routeName: 'AccountDetail'},
    {
      label: text.edit,
      routeName: account.loan ? 'LoanEditor' : 'AccountEditor',
    },
  ] as const;
  return (
    <Panel role="group" aria-label={name} style={styles.panel}>
      <ListRow
        {...getAccountIcon(account)}
        title={name}
        subtitle={subtitle}
        badge={!account.isInRunway && <Badge label={text.notInRunway} />}
        trailing={<Amount money={{amount: Math.abs(balance), currency}} />}
        style={styles.header}
      />
      {children}
      <View>
        {mainAction && <Button variant="secondary" {...mainAction} />}
        <View style={styles.links}>
          {links.map(({label, routeName}) => (
            <TextLink
              key={label}
              label={label}
              onPress={() => navigation.navigate(routeName, {accountId})}
            />
          ))}
        </View>
      </View>
    </Panel>
  );
};

const styles = StyleSheet.create({
  panel: {gap: SPACING.md, paddingBottom: SPACING.xs},
  header: {minHeight: 0, paddingVertical: 0},
  links: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-around',
    columnGap: SPACING.md,
    marginTop: SPACING.xs,
  },
});

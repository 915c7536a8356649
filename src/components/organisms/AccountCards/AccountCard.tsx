import {View} from 'react-native';
import {AppText} from '@components/atoms/AppText';
import {Icon} from '@components/atoms/Icon';
import {Panel} from '@components/atoms/Panel';
import {Amount} from '@components/molecules/Amount';
import {getAccountIcon} from '@constants/icons/accountIcons';
import {RADIUS, SPACING} from '@constants/theme/metrics';
import type {Account} from '@domain/ledger/account';
import {useAccountSummary} from '@hooks/useAccountSummary';
import {createStylesHook} from '@hooks/useColors';

interface AccountCardProps {
  account: Account;
  isSelected: boolean;
  onPress(): void;
}

export const AccountCard = ({
  account,
  isSelected,
  onPress,
}: AccountCardProps) => {
  const styles = useStyles();
  const {homeMoney, isStale, statusText} = useAccountSummary(account);
  return (
    <Panel
      role="radio"
      aria-checked={isSelected}
      onPress={onPress}
      style={[styles.card, isSelected && styles.selectedCard]}>
      <View style={styles.icon}>
        <Icon icon={getAccountIcon(account).icon} color="onBrand" size={17} />
      </View>
      <AppText variant="label" color="textMuted" numberOfLines={1}>
        {account.name}
      </AppText>
      <Amount money={homeMoney} layout="block" variant="figure" />
      <AppText
        variant="caption"
        color={isStale ? 'warning' : 'textMuted'}
        style={styles.status}>
        {statusText}
      </AppText>
    </Panel>
  );
};

const useStyles = createStylesHook(colors => ({
  card: {
    width: 150,
    padding: SPACING.lg - 2,
    borderWidth: 2,
    borderColor: 'transparent',
  },
  selectedCard: {borderColor: colors.selection},
  icon: {
    alignItems: 'center',
    justifyContent: 'center',
    width: 40,
    height: 40,
    marginBottom: 10,
    borderRadius: RADIUS.pill,
    backgroundColor: colors.brand,
  },
  status: {marginTop: 'auto', paddingTop: SPACING.xs},
}));

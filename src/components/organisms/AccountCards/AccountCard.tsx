import {View} from 'react-native';
import {AppText} from '@components/atoms/AppText';
import {Icon} from '@components/atoms/Icon';
import {Panel} from '@components/atoms/Panel';
import {Amount} from '@components/molecules/Amount';
import {getAccountIcon} from '@constants/icons/accountIcons';
import {strings} from '@constants/languages';
import {RADIUS, SPACING} from '@constants/theme/metrics';
import {isActive, type Account} from '@domain/ledger/account';
import {useAccountSummary} from '@hooks/useAccountSummary';
import {createStylesHook} from '@hooks/useColors';

interface AccountCardProps {
  account: Account;
  isSelected: boolean;
  onPress(): void;
}

export const ACCOUNT_CARD_WIDTH = 150;

const text = strings.accounts;

export const AccountCard = ({
  account,
  isSelected,
  onPress,
}: AccountCardProps) => {
  const styles = useStyles();
  const {homeMoney, isStale, updateAgeText} = useAccountSummary(account);
  return (
    <Panel
      role="radio"
      aria-checked={isSelected}
      onPress={onPress}
      style={[styles.card, isSelected && styles.selectedCard]}>
      <View style={styles.header}>
        <View style={styles.icon}>
          <Icon icon={getAccountIcon(account).icon} color="onBrand" size={17} />
        </View>
        <AppText
          variant="small"
          color={isStale ? 'warning' : 'textMuted'}
          maxFontSizeMultiplier={1.4}
          style={styles.status}>
          {isActive(account)
            ? `${text.updated}\n${updateAgeText}`
            : text.archivedBadge}
        </AppText>
      </View>
      <AppText variant="label" color="textMuted" numberOfLines={1}>
        {account.name}
      </AppText>
      <Amount money={homeMoney} layout="block" variant="figure" />
    </Panel>
  );
};

const useStyles = createStylesHook(colors => ({
  card: {
    width: ACCOUNT_CARD_WIDTH,
    padding: SPACING.lg - 2,
    borderWidth: 2,
    borderColor: 'transparent',
  },
  selectedCard: {borderColor: colors.selection},
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    marginBottom: SPACING.md,
  },
  icon: {
    alignItems: 'center',
    justifyContent: 'center',
    width: 40,
    height: 40,
    borderRadius: RADIUS.pill,
    backgroundColor: colors.brand,
  },
  status: {flex: 1, textAlign: 'right'},
}));

import {useEffect, useRef} from 'react';
import {ScrollView, StyleSheet, useWindowDimensions} from 'react-native';
import {strings} from '@constants/languages';
import {SPACING} from '@constants/theme/metrics';
import type {Account} from '@domain/ledger/account';
import {ACCOUNT_CARD_WIDTH, AccountCard} from './AccountCard';

interface AccountCardsProps {
  accounts: readonly Account[];
  selectedId: string | null | undefined;
  /** Also fires for a tap on the selected card. */
  onSelect(accountId: string): void;
}

/** The sideways row of account cards. It reaches over the page margins. */
export const AccountCards = ({
  accounts,
  selectedId,
  onSelect,
}: AccountCardsProps) => {
  const scrollRef = useRef<ScrollView>(null);
  const {width} = useWindowDimensions();
  const selectedIndex = accounts.findIndex(({id}) => id === selectedId);

  useEffect(() => {
    const cardOffset =
      SPACING.lg + selectedIndex * (ACCOUNT_CARD_WIDTH + SPACING.md);
    const centeredOffset = cardOffset - (width - ACCOUNT_CARD_WIDTH) / 2;
    scrollRef.current?.scrollTo({x: Math.max(0, centeredOffset)});
  }, [selectedIndex, width]);

  return (
    <ScrollView
      ref={scrollRef}
      horizontal
      role="radiogroup"
      aria-label={strings.navigation.sections.Accounts}
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.scroll}
      contentContainerStyle={styles.row}>
      {accounts.map(account => (
        <AccountCard
          key={account.id}
          account={account}
          isSelected={account.id === selectedId}
          onPress={() => onSelect(account.id)}
        />
      ))}
    </ScrollView>
  );
};

// The padding leaves room for the cards' shadows, which a scroll view clips.
const styles = StyleSheet.create({
  scroll: {
    flexGrow: 0,
    marginHorizontal: -SPACING.lg,
    marginBottom: -SPACING.xl,
  },
  row: {
    gap: SPACING.md,
    paddingHorizontal: SPACING.lg,
    paddingBottom: SPACING.xl,
  },
});

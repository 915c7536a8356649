import {faChevronRight} from '@fortawesome/free-solid-svg-icons/faChevronRight';
import {faReceipt} from '@fortawesome/free-solid-svg-icons/faReceipt';
import {faStore} from '@fortawesome/free-solid-svg-icons/faStore';
import {memo} from 'react';
import {StyleSheet, View} from 'react-native';
import {AppText} from '@components/atoms/AppText';
import {Icon} from '@components/atoms/Icon';
import {Touchable} from '@components/atoms/Touchable';
import {Amount} from '@components/molecules/Amount';
import {ListRow} from '@components/molecules/ListRow';
import {SERIES_TINTS} from '@constants/colors/colors';
import type {TintedIcon} from '@constants/icons/tintedIcon';
import {strings} from '@constants/languages';
import {SPACING} from '@constants/theme/metrics';
import {sumBy} from '@domain/collections';
import type {ListedReceipt} from '@domain/receipts/receiptList';
import {useAppNavigation} from '@hooks/useAppNavigation';
import {useAppStore} from '@hooks/useAppStore';
import {joinCaptions} from '@utils/describeLine';
import {formatReceiptTime, getReceiptTitle} from '@utils/describeReceipt';
import type {ReceiptRow} from '../createReceiptSections';
import {ReceiptBadges} from './ReceiptBadges';

/** The width of a row's icon tile and its gap. */
const NESTED_INDENT = 56;

/** Derived from the name, so that a shop keeps its colour from month to month. */
const getShopIcon = ({shopName}: ListedReceipt): TintedIcon => {
  if (shopName === null) {
    return {icon: faReceipt, tint: 'grey'};
  }
  const hash = sumBy([...shopName], character => character.charCodeAt(0));
  return {icon: faStore, tint: SERIES_TINTS[hash % SERIES_TINTS.length]!};
};

export const ReceiptListRow = memo(({row}: {row: ReceiptRow}) => {
  const navigation = useAppNavigation();
  const today = useAppStore(state => state.today);
  const {receipt, money} = row;
  const shopProps = {
    ...getShopIcon(receipt),
    title: getReceiptTitle(receipt),
    trailing: money ? <Amount money={money} /> : undefined,
  };
  if (row.type === 'shop') {
    return (
      <ListRow
        {...shopProps}
        subtitle={strings.receipts.list.count(row.receiptCount)}
      />
    );
  }
  const timeText = formatReceiptTime(receipt, today);
  const receiptProps = {
    badge: <ReceiptBadges receipt={receipt} today={today} />,
    onPress: () =>
      navigation.navigate('ReceiptDetail', {receiptId: receipt.id}),
  };
  return row.type === 'single' ? (
    <ListRow
      {...shopProps}
      {...receiptProps}
      subtitle={joinCaptions([timeText, receipt.matchedProduct])}
    />
  ) : (
    <Touchable
      onPress={receiptProps.onPress}
      accessibilityHint={shopProps.title}
      style={styles.nestedRow}>
      <View style={styles.nestedTexts}>
        <AppText variant="label">{timeText}</AppText>
        {receiptProps.badge}
        {receipt.matchedProduct !== null && (
          <AppText variant="caption" color="textMuted" numberOfLines={1}>
            {receipt.matchedProduct}
          </AppText>
        )}
      </View>
      {money && (
        <Amount
          money={money}
          layout="inline"
          variant="caption"
          color="textMuted"
        />
      )}
      <Icon icon={faChevronRight} color="textMuted" size={11} />
    </Touchable>
  );
});

const styles = StyleSheet.create({
  nestedRow: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs,
    paddingLeft: NESTED_INDENT,
    paddingVertical: SPACING.xs,
  },
  nestedTexts: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: 6,
  },
});

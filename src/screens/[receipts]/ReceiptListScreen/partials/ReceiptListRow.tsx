import {faReceipt} from '@fortawesome/free-solid-svg-icons/faReceipt';
import {faStore} from '@fortawesome/free-solid-svg-icons/faStore';
import {memo} from 'react';
import {StyleSheet} from 'react-native';
import {Amount} from '@components/molecules/Amount';
import {ListRow} from '@components/molecules/ListRow';
import {SERIES_TINTS} from '@constants/colors/colors';
import type {TintedIcon} from '@constants/icons/tintedIcon';
import {strings} from '@constants/languages';
import {MIN_TOUCH_SIZE} from '@constants/theme/metrics';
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
    <ListRow
      {...receiptProps}
      title={timeText}
      subtitle={receipt.matchedProduct}
      accessibilityHint={shopProps.title}
      trailing={money ? <Amount money={money} variant="body" /> : undefined}
      style={styles.nestedRow}
    />
  );
});

const styles = StyleSheet.create({
  nestedRow: {
    minHeight: MIN_TOUCH_SIZE,
    paddingLeft: NESTED_INDENT,
    paddingVertical: 6,
  },
});

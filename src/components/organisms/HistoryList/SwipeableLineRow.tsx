import {memo, useRef, useState, type RefObject} from 'react';
import {View} from 'react-native';
import ReanimatedSwipeable, {
  type SwipeableMethods,
} from 'react-native-gesture-handler/ReanimatedSwipeable';
import {SPACING} from '@constants/theme/metrics';
import {
  canCorrect,
  canReverse,
  type HistoryLine,
} from '@domain/history/historyLine';
import {useAppNavigation} from '@hooks/useAppNavigation';
import {useAppStore} from '@hooks/useAppStore';
import {createStylesHook} from '@hooks/useColors';
import {useOpenCorrection} from '@hooks/useOpenCorrection';
import {LineRow, type LineRowProps} from './LineRow';
import {SwipeAction} from './SwipeAction';

interface SwipeableLineRowProps extends Omit<LineRowProps, 'onPress'> {
  /** Shared by the rows of a list, so that only one is open. */
  openRowRef: RefObject<SwipeableMethods | null>;
  onReverse(line: HistoryLine): void;
}

export const SwipeableLineRow = memo(
  ({openRowRef, onReverse, ...rowProps}: SwipeableLineRowProps) => {
    const {line} = rowProps;
    const styles = useStyles();
    const navigation = useAppNavigation();
    const openCorrection = useOpenCorrection();
    const {isCorrectable, isReversible} = useAppStore(({accounts}) => ({
      isCorrectable: canCorrect(line, accounts),
      isReversible: canReverse(line, accounts),
    }));
    const rowRef = useRef<SwipeableMethods>(null);
    // A touch that became a swipe must not also count as a tap.
    const hasSwipedRef = useRef(false);
    const [isOpen, setIsOpen] = useState(false);

    const openDetail = () =>
      navigation.navigate('TransactionDetail', {
        transactionId: line.transactionId,
      });
    // `onPressIn` can be delayed until after a fast swipe has started.
    const startTouch = () => {
      hasSwipedRef.current = false;
      return false;
    };
    const startSwipe = () => {
      if (openRowRef.current !== rowRef.current) {
        openRowRef.current?.close();
      }
      openRowRef.current = rowRef.current;
      hasSwipedRef.current = true;
      setIsOpen(true);
    };
    const runSwipeAction = (action: (line: HistoryLine) => void) => {
      rowRef.current?.close();
      action(line);
    };

    if (!isCorrectable) {
      return <LineRow {...rowProps} onPress={openDetail} />;
    }
    return (
      <ReanimatedSwipeable
        ref={rowRef}
        overshootRight={false}
        containerStyle={styles.container}
        childrenContainerStyle={styles.row}
        onSwipeableOpenStartDrag={startSwipe}
        onSwipeableClose={() => setIsOpen(false)}
        renderRightActions={() => (
          <View style={styles.actions}>
            <SwipeAction
              type="correct"
              isVisible={isOpen}
              onPress={() => runSwipeAction(openCorrection)}
            />
            {isReversible && (
              <SwipeAction
                type="reverse"
                isVisible={isOpen}
                onPress={() => runSwipeAction(onReverse)}
              />
            )}
          </View>
        )}>
        <View onStartShouldSetResponderCapture={startTouch}>
          <LineRow
            {...rowProps}
            onPress={() => !hasSwipedRef.current && openDetail()}
          />
        </View>
      </ReanimatedSwipeable>
    );
  },
);

// The row slides to the edges of its card, across the card's padding.
const useStyles = createStylesHook(colors => ({
  container: {marginHorizontal: -SPACING.lg},
  row: {paddingHorizontal: SPACING.lg, backgroundColor: colors.surface},
  actions: {
    flexDirection: 'row',
    gap: 6,
    paddingVertical: 6,
    paddingRight: SPACING.md,
  },
}));

import {StyleSheet, View} from 'react-native';
import {Button} from '@components/atoms/Button';
import {TRANSACTION_ICONS} from '@constants/icons/transactionIcons';
import {strings} from '@constants/languages';
import {SPACING} from '@constants/theme/metrics';
import {
  canName,
  canReverse,
  type HistoryLine,
} from '@domain/history/historyLine';
import {useAppStore} from '@hooks/useAppStore';
import {useOpenCorrection} from '@hooks/useOpenCorrection';

interface ChangeButtonsProps {
  line: HistoryLine;
  onReverse(line: HistoryLine): void;
}

export const ChangeButtons = ({line, onReverse}: ChangeButtonsProps) => {
  const openCorrection = useOpenCorrection();
  const accounts = useAppStore(state => state.accounts);
  return (
    <View style={styles.row}>
      {canReverse(line, accounts) && (
        <Button
          label={strings.history.reverse}
          icon={TRANSACTION_ICONS.reversal.icon}
          variant="danger"
          onPress={() => onReverse(line)}
          style={styles.button}
        />
      )}
      <Button
        label={strings.history.correct}
        icon={TRANSACTION_ICONS.correction.icon}
        variant={canName(line, accounts) ? 'secondary' : 'primary'}
        onPress={() => openCorrection(line)}
        style={styles.button}
      />
    </View>
  );
};

const styles = StyleSheet.create({
  row: {flexDirection: 'row', gap: SPACING.sm},
  button: {flex: 1},
});

import {format} from 'date-fns/format';
import {StyleSheet, View} from 'react-native';
import {AppText} from '@components/atoms/AppText';
import {Footnote} from '@components/atoms/Footnote';
import {RowGroup} from '@components/molecules/RowGroup';
import {strings} from '@constants/languages';
import {SPACING} from '@constants/theme/metrics';
import type {TransactionDetail} from '@db/queries/transactionDetail';
import {toDay} from '@domain/calendar/day';
import {useAppStore} from '@hooks/useAppStore';
import {useLineContext} from '@hooks/useLineContext';
import {formatDay} from '@utils/formatDate';

const {common, transactionDetail: text} = strings;

/** The transaction's remaining fields, in full. */
export const FieldRows = ({transaction}: TransactionDetail) => {
  const {note, foreignMoney, isOneOff, createdAt} = transaction;
  const {formatForeignAmount} = useLineContext();
  const today = useAppStore(state => state.today);
  const fields = [
    {label: common.fields.note, value: note},
    {
      label: text.foreignAmount,
      value: foreignMoney && formatForeignAmount(foreignMoney),
    },
    {label: common.fields.isOneOff, value: isOneOff && text.oneOff},
  ].filter(({value}) => value);
  return (
    <>
      <RowGroup>
        {fields.map(({label, value}) => (
          <View key={label} accessible style={styles.row}>
            <AppText variant="caption" color="textMuted">
              {label}
            </AppText>
            <AppText selectable>{value}</AppText>
          </View>
        ))}
      </RowGroup>
      <Footnote>
        {text.createdAt(
          formatDay(toDay(createdAt), today),
          format(createdAt, 'HH:mm'),
        )}
      </Footnote>
    </>
  );
};

const styles = StyleSheet.create({row: {paddingVertical: SPACING.md}});

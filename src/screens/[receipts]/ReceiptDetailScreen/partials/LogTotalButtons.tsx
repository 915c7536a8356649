import {useState} from 'react';
import {StyleSheet, View} from 'react-native';
import {AppText} from '@components/atoms/AppText';
import {Button} from '@components/atoms/Button';
import {ButtonRow} from '@components/molecules/ButtonRow';
import {strings} from '@constants/languages';
import {SPACING} from '@constants/theme/metrics';
import type {Account} from '@domain/ledger/account';
import type {Money} from '@domain/money/money';
import type {Receipt} from '@domain/receipts/receipt';
import {useLogTotal} from '../useLogTotal';
import {PaidAmountSheet} from './PaidAmountSheet';

interface LogTotalButtonsProps {
  receipt: Receipt;
  money: Money;
  account: Account;
  categoryId: string | null;
}

const text = strings.receipts.expense;

export const LogTotalButtons = ({
  receipt,
  money,
  account,
  categoryId,
}: LogTotalButtonsProps) => {
  const {updateDayText, isLogging, logTotal} = useLogTotal(
    receipt,
    money,
    account,
    categoryId,
  );
  // Set while the sheet asks for the amount in the account's currency.
  const [timing, setTiming] = useState<{isTakenNow: boolean} | null>(null);
  const isForeign = account.currency !== money.currency;
  const startLogging = isForeign ? setTiming : logTotal;
  const label = (money.amount < 0 ? text.logRefund : text.log)(account.name);
  return (
    <>
      {updateDayText ? (
        <View style={styles.question}>
          <AppText variant="caption" color="textMuted" isCentered>
            {text.updatedSince(account.name, updateDayText)}
          </AppText>
          <ButtonRow
            buttons={[
              {
                label: text.inBalance,
                onPress: () => startLogging({isTakenNow: false}),
              },
              {
                variant: 'secondary',
                label: text.takeNow,
                onPress: () => startLogging({isTakenNow: true}),
              },
            ]}
          />
        </View>
      ) : (
        <Button
          label={label}
          isBusy={isLogging}
          disabled={updateDayText === undefined}
          onPress={() => startLogging({isTakenNow: false})}
        />
      )}
      {isForeign && (
        <PaidAmountSheet
          key={account.id}
          account={account}
          money={money}
          date={receipt.date}
          submitLabel={label}
          isOpen={timing !== null}
          onClose={() => setTiming(null)}
          onSubmit={accountAmount => {
            setTiming(null);
            logTotal({...timing, accountAmount});
          }}
        />
      )}
    </>
  );
};

const styles = StyleSheet.create({question: {gap: SPACING.sm}});

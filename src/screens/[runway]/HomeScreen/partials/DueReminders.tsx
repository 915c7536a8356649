import {faFire} from '@fortawesome/free-solid-svg-icons/faFire';
import {faXmark} from '@fortawesome/free-solid-svg-icons/faXmark';
import {StyleSheet, View} from 'react-native';
import {dismissReminder} from '@actions/reminders';
import {IconButton} from '@components/atoms/IconButton';
import {ListRow} from '@components/molecules/ListRow';
import {RowGroup} from '@components/molecules/RowGroup';
import {PATH_ICONS} from '@constants/icons/pathIcons';
import type {TintedIcon} from '@constants/icons/tintedIcon';
import {strings} from '@constants/languages';
import {SPACING} from '@constants/theme/metrics';
import type {Reminder} from '@domain/habit/reminders';
import {useAction} from '@hooks/useAction';
import {useAppNavigation} from '@hooks/useAppNavigation';
import {useAppStore} from '@hooks/useAppStore';
import {useNow} from '@hooks/useNow';
import {useRuntime} from '@hooks/useRuntime';
import {describeReminder} from '@utils/describeReminder';

const TICK_INTERVAL_MS = 60_000;
const STREAK_ICON: TintedIcon = {icon: faFire, tint: 'orange'};

const ReminderRow = ({reminder}: {reminder: Reminder}) => {
  const runtime = useRuntime();
  const navigation = useAppNavigation();
  const {runAction} = useAction();
  const {title, body} = describeReminder(reminder);
  const isWarranty = reminder.kind === 'warranty';
  return (
    <View style={styles.row}>
      <ListRow
        {...(isWarranty ? PATH_ICONS.warranty : STREAK_ICON)}
        title={title}
        subtitle={body}
        trailing={null}
        style={styles.content}
        onPress={() =>
          isWarranty
            ? navigation.navigate('ReceiptDetail', {
                receiptId: reminder.receiptId,
              })
            : navigation.popTo('Menu', {screen: 'Streak'})
        }
      />
      <IconButton
        icon={faXmark}
        color="textMuted"
        size={16}
        label={strings.reminders.dismiss(title)}
        onPress={() => runAction(() => dismissReminder(runtime, reminder.id))}
      />
    </View>
  );
};

export const DueReminders = () => {
  const now = useNow(TICK_INTERVAL_MS);
  const reminders = useAppStore(({inAppReminders}) =>
    inAppReminders.filter(({triggerAt}) => triggerAt <= now),
  );
  return (
    <RowGroup>
      {reminders.map(reminder => (
        <ReminderRow key={reminder.id} reminder={reminder} />
      ))}
    </RowGroup>
  );
};

const styles = StyleSheet.create({
  row: {flexDirection: 'row', alignItems: 'center', marginRight: -SPACING.md},
  content: {flex: 1},
});

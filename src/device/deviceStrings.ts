export const deviceStrings = {
  scanQuickAction: 'Scan a receipt',
  notificationChannels: {
    streak: 'Streak reminders',
    warranty: 'Warranty reminders',
    staleAccount: 'Balance reminders',
  },
  datePicker: {cancel: 'Cancel', confirm: 'Done'},
};

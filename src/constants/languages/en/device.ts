export const device = {
  scanQuickAction: 'Scan a receipt',
  notificationChannels: {
    streak: 'Streak reminders',
    warranty: 'Warranty reminders',
    staleAccount: 'Balance reminders',
  },
  confirmDate: 'Done',
};

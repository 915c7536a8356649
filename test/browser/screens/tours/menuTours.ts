import {closeSheet, goBack, openMenuItem, tapButton, tapRole} from '../actions';

export const HABIT_TOUR = {
  path: [openMenuItem('Your path')],
  streak: [openMenuItem('Streak & freezes')],
  'receipt-stats': [openMenuItem('Receipt stats')],
};

const pickNewBackup = async ({app, page}) => {
  const [download] = await Promise.all([
    page.waitForEvent('download'),
    app.tapButton('Back up now'),
  ]);
  const [chooser] = await Promise.all([
    page.waitForEvent('filechooser'),
    app.tapButton(/^Restore/),
  ]);
  await chooser.setFiles(await download.path());
  await app.getButton('Replace my data').waitFor();
};

export const SETTINGS_TOUR = {
  settings: [openMenuItem('Settings')],
  'cadence-sheet': [tapButton(/^Check-in rhythm/)],
  'reminder-time-sheet': [closeSheet, tapButton(/^Reminder time/)],
  'erase-sheet': [closeSheet, tapButton('Erase everything')],
  rates: [closeSheet, tapButton(/^Exchange rates/)],
  'edit-rate': [tapButton(/^1 BTC/)],
  export: [goBack, goBack, tapButton(/^Export/)],
  'auto-delete': [goBack, tapButton(/^Auto-delete/)],
  'auto-delete-sheet': [tapRole('radio', '12 months')],
  'usage-data': [closeSheet, goBack, tapButton(/^Anonymous usage data/)],
  about: [goBack, tapButton(/^About/)],
  backup: [goBack, tapButton(/^Backup and restore/)],
  'restore-sheet': [pickNewBackup],
};

import {formatCount} from './plural';

const UNCHANGED = 'Nothing was changed.';

export const backup = {
  title: 'Backup',
  subtitle: 'For your next phone',
  lastBackup: 'Last backup',
  never: 'Not yet',
  neverHint: 'If this phone is lost, your history goes with it.',
  madeAt: (date: string, time: string) => `Made on ${date} at ${time}`,
  contentsTitle: 'One file holds it all',
  contents: {
    money: {
      title: 'Accounts and history',
      subtitle: 'With debts, categories and exchange rates',
    },
    receipts: {
      title: 'Receipts and prices',
      subtitle: 'With their photos and PDFs',
    },
    habit: {
      title: 'Settings and progress',
      subtitle: 'With your streak and your path',
    },
  },
  privacyHint:
    'The file has no password. Keep it somewhere private, off this phone.',
  create: 'Back up now',
  creating: 'Making your backup',
  created: 'Backup made',
  createdDetail: 'Check that the file arrived where you sent it.',
  keepOpen: 'Keep Daysworth open until this is done.',
  restore: 'Restore from a backup',
  restoreTitle: 'Restore this backup?',
  summaryTitle: (date: string) => `Backup from ${date}`,
  summary: (accountCount: number, entryCount: number, receiptCount: number) =>
    [
      formatCount(accountCount, 'account'),
      formatCount(entryCount, 'entry', 'entries'),
      formatCount(receiptCount, 'receipt'),
    ].join(' · '),
  replaceWarning:
    'This replaces everything in Daysworth on this phone. Anything that isn’t in the backup will be lost.',
  confirmReplace: 'Replace my data',
  confirmRestore: 'Restore',
  restoring: 'Restoring your data',
  restored: 'Backup restored',
  refusedTitle: 'That wasn’t restored',
  chooseAnother: 'Choose another file',
  errors: {
    foreign: `This file isn’t a Daysworth backup. Look for one whose name starts with “daysworth-backup”. ${UNCHANGED}`,
    newer: `A newer version of Daysworth made this backup. Update the app, then try again. ${UNCHANGED}`,
    oversized: `This file is over 2 GB, more than a backup can be. ${UNCHANGED}`,
    truncated: `The end of this backup is missing. Download or copy it again. ${UNCHANGED}`,
    damaged: `This backup is damaged or has been edited. Try another copy. ${UNCHANGED}`,
    unknownSchema: `This backup’s data isn’t laid out the way Daysworth saves it. ${UNCHANGED}`,
    unsafePath: `This backup points to files outside its own receipts, so it isn’t safe to use. ${UNCHANGED}`,
    unbalanced: `The amounts in this backup don’t add up. Try another copy. ${UNCHANGED}`,
    tooMuchData:
      'Your backup would be over 2 GB. Auto-delete some old receipt photos in Settings, then try again.',
    unfinished:
      'Your data was replaced, but the last step didn’t finish. Free some space and restart Daysworth to complete it.',
  },
};

import {strings} from '@constants/languages';
import {BackupError} from '@domain/backup/BackupError';
import type {Day} from '@domain/calendar/day';
import {LedgerError, type LedgerViolation} from '@domain/ledger/LedgerError';
import {ValidationError} from '@domain/ValidationError';
import {formatDay} from './formatDate';

const {errors} = strings;
const STORAGE_FULL_PATTERN =
  /SQLITE_FULL|disk is full|ENOSPC|no space left|out of space|enough space/i;

const describeViolation = (violation: LedgerViolation, today: Day) => {
  switch (violation.code) {
    case 'beforeOpening':
      return errors.beforeOpening(
        violation.accountName,
        formatDay(violation.openingDay, today),
      );
    case 'openingAfterEntries':
      return errors.openingAfterEntries(
        formatDay(violation.firstEntryDay, today),
      );
    case 'partsExceedFall':
      return errors.partsExceedFall(formatDay(violation.date, today));
    default:
      return 'accountName' in violation
        ? errors[violation.code](violation.accountName)
        : errors[violation.code];
  }
};

export const getErrorMessage = (error: unknown): string =>
  error instanceof Error ? error.message : String(error);

/** Returns the user's text for an error thrown by an action. */
export const describeError = (error: unknown, today: Day): string => {
  if (error instanceof ValidationError) {
    return error.message;
  }
  if (error instanceof BackupError) {
    return strings.backup.errors[error.code];
  }
  if (error instanceof LedgerError) {
    return describeViolation(error.violation, today);
  }
  const cause = getErrorMessage(error);
  return STORAGE_FULL_PATTERN.test(cause)
    ? errors.storageFull
    : errors.writeFailed(cause);
};

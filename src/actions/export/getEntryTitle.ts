import {strings} from '@constants/languages';
import type {ExportedEntry} from '@domain/export/exportedEntry';

export const getEntryTitle = ({
  rows: [{kind}],
  counterpart,
}: ExportedEntry): string =>
  kind === 'balance' && counterpart === 'opening'
    ? strings.history.opening
    : strings.history.kinds[kind];

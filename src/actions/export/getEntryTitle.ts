import {strings} from '@constants/languages';
import type {ExportedEntry} from '@domain/export/exportedEntry';

export const getEntryTitle = ({
  rows: [{kind}],
  counterpart,
}: ExportedEntry): string =>
  kind === 'balance' && counterpart === 'opening'
    ? strings.dataExport.opening
    : strings.history.kinds[kind];

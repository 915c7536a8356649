import {strings} from '@constants/languages';
import {forEachKeyRange} from '@db/queries/export/keyRanges';
import {
  LEDGER_SOURCE,
  queryExportedEntries,
} from '@db/queries/export/ledgerRows';
import type {ExportedEntry} from '@domain/export/exportedEntry';
import {
  formatJournalDirectives,
  formatJournalEntry,
  formatJournalPart,
} from '@domain/export/journal';
import {createJournalNames} from '@domain/export/journalNames';
import type {ProgressListener} from '@interfaces/progress';
import type {Runtime} from '../runtime';
import {getEntryTitle} from './getEntryTitle';
import {createSharedFile} from './sharedFiles';

/** Writes the ledger as an hledger journal, and returns the file's path. */
export const exportJournal = (
  runtime: Runtime,
  onProgress?: ProgressListener,
): Promise<string> =>
  createSharedFile(
    runtime,
    {name: 'history', extension: 'journal'},
    async path => {
      const {database, services, store} = runtime;
      const {accounts, categories} = store.getState();
      const names = createJournalNames(accounts, categories);
      const appendText = (text: string) =>
        services.files.appendFile(path, text, 'utf8');
      const formatEntry = (entry: ExportedEntry) => [
        formatJournalEntry(entry, getEntryTitle(entry), names),
        ...entry.namedParts.map(part =>
          formatJournalPart(
            entry.rows[0],
            part,
            strings.naming.namedPart,
            names,
          ),
        ),
      ];

      await appendText(
        formatJournalDirectives(
          names,
          accounts.map(({currency}) => currency),
        ),
      );
      await forEachKeyRange(
        database,
        LEDGER_SOURCE,
        async dayRange => {
          const entries = await queryExportedEntries(
            database,
            accounts,
            dayRange,
          );
          await appendText(entries.flatMap(formatEntry).join(''));
        },
        onProgress,
      );
    },
  );

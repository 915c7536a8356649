import fc from 'fast-check';
import {createBackup, shareBackup} from '@actions/backup/createBackup';
import {eraseEverything} from '@actions/backup/eraseEverything';
import {addEntries} from '@actions/ledger';
import {createDraft, saveDraft} from '@actions/receipts/drafts';
import {attachPhoto} from '@actions/receipts/editReceipt';
import {replayInNode} from '../../dev/node/replayInNode';
import {createReport} from '../../dev/replay/createReport';
import {LIFE_SAMPLE} from '../../dev/samples/life/lifeSample';
import {addTestAccount, createTestRuntime} from '../support/testRuntime';
import {
  createBackupText,
  createSmallRuntime,
  NOW,
  readStoredState,
  restoreContent,
  toDataUri,
} from './support';

const createBytes = byteCount =>
  Uint8Array.from({length: byteCount}, (_, index) => (index * 7) % 257);

const restoreOnNewPhone = async content => {
  const runtime = await createTestRuntime();
  await restoreContent(runtime, content);
  return runtime;
};

describe('restore', () => {
  test('the sample life has the same report, rows and files after backup, erase and restore', async () => {
    const scenario = LIFE_SAMPLE.createScenario(new Date(NOW).getTime());
    const {runtime} = await replayInNode({...scenario, now: NOW});
    const receiptId = await createDraft(runtime, {
      source: 'pdf',
      uri: toDataUri(createBytes(1000)),
    });
    await saveDraft(runtime, receiptId, null);
    await attachPhoto(runtime, receiptId, toDataUri(createBytes(500_000)));
    const expectedReport = await createReport(runtime);
    const expectedState = await readStoredState(runtime);
    const text = await createBackupText(runtime);

    await eraseEverything(runtime);
    await restoreContent(runtime, text);

    expect(await readStoredState(runtime)).toEqual(expectedState);
    expect(await createReport(runtime)).toEqual(expectedReport);
  });

  test('keeps any text', async () => {
    const runtime = await createTestRuntime();
    const accountId = await addTestAccount(runtime);
    const notes = fc.sample(fc.string({unit: 'binary', size: 'medium'}), 50);
    await addEntries(
      runtime,
      notes.map(note => ({
        kind: 'expense',
        accountId,
        amount: 1,
        date: '2027-03-02',
        note,
      })),
    );
    const restoredRuntime = await restoreOnNewPhone(
      await createBackupText(runtime),
    );
    expect(await readStoredState(restoredRuntime)).toEqual(
      await readStoredState(runtime),
    );
  });

  test.each([
    ['a byte order mark', text => `\ufeff${text}`],
    ['CRLF line endings', text => text.replaceAll('\n', '\r\n')],
    ['no final line ending', text => text.trimEnd()],
    ['blank lines at the end', text => `${text}\n\n`],
  ])('accepts a file with %s', async (_, transformText) => {
    const runtime = await createSmallRuntime();
    const restoredRuntime = await restoreOnNewPhone(
      transformText(await createBackupText(runtime)),
    );
    expect(await readStoredState(restoredRuntime)).toEqual(
      await readStoredState(runtime),
    );
  });

  test('replaces existing data instead of merging with it', async () => {
    const source = await createSmallRuntime();
    const target = await createSmallRuntime({name: 'Wallet', home: 'USD'});
    await restoreContent(target, await createBackupText(source));
    expect(await readStoredState(target)).toEqual(
      await readStoredState(source),
    );
  });

  test('reloads the store', async () => {
    const source = await createSmallRuntime({home: 'USD'});
    const restoredRuntime = await restoreOnNewPhone(
      await createBackupText(source),
    );
    const {accounts, pathProgress} = source.store.getState();
    expect(restoredRuntime.store.getState()).toMatchObject({
      accounts,
      pathProgress,
      settings: {homeCurrency: 'USD', lastBackupAt: source.services.getNow()},
    });
  });

  test('reschedules the reminders', async () => {
    const restoredRuntime = await restoreOnNewPhone(
      await createBackupText(await createSmallRuntime()),
    );
    expect(
      await restoredRuntime.services.notifier.listScheduled(),
    ).toContainEqual(expect.objectContaining({kind: 'warranty'}));
  });

  test('changes nothing when it is cancelled', async () => {
    const text = await createBackupText(await createSmallRuntime());
    const target = await createSmallRuntime({name: 'Wallet'});
    const expectedState = await readStoredState(target);
    const cancelRestore = () => {
      throw new Error('Cancelled');
    };
    await expect(restoreContent(target, text, cancelRestore)).rejects.toThrow(
      'Cancelled',
    );
    expect(await readStoredState(target)).toEqual(expectedState);
  });
});

describe('backup', () => {
  test('keeps a receipt whose file is missing', async () => {
    const runtime = await createSmallRuntime();
    await runtime.services.files.deletePath('receipts');
    const restoredRuntime = await restoreOnNewPhone(
      await createBackupText(runtime),
    );
    expect(await readStoredState(restoredRuntime)).toEqual(
      await readStoredState(runtime),
    );
  });

  test('is refused when the files would exceed the size limit', async () => {
    const runtime = await createSmallRuntime();
    runtime.services.files.getSize = async () => 1_600_000_000;
    await expect(createBackup(runtime)).rejects.toMatchObject({
      code: 'tooMuchData',
    });
  });

  test('reports progress that ends at 1', async () => {
    const onProgress = jest.fn();
    await createBackup(await createSmallRuntime(), onProgress);
    expect(onProgress).toHaveBeenLastCalledWith(1);
  });

  test('is recorded once it is shared', async () => {
    const runtime = await createSmallRuntime();
    const path = await createBackup(runtime);
    await shareBackup(runtime, {shareFiles: async () => true}, path);
    expect(runtime.store.getState().settings.lastBackupAt).toBe(
      runtime.services.getNow(),
    );
  });

  test('is not recorded when the share sheet is cancelled', async () => {
    const runtime = await createSmallRuntime();
    const expectedState = runtime.store.getState();
    const path = await createBackup(runtime);
    await shareBackup(runtime, {shareFiles: async () => false}, path);
    expect(runtime.store.getState()).toBe(expectedState);
  });
});

describe('erase', () => {
  test('leaves the stored state of a fresh install', async () => {
    const runtime = await createSmallRuntime({home: 'USD'});
    await eraseEverything(runtime);
    expect(await readStoredState(runtime)).toEqual(
      await readStoredState(await createTestRuntime()),
    );
  });

  test('cancels the reminders', async () => {
    const runtime = await createSmallRuntime();
    await eraseEverything(runtime);
    expect(await runtime.services.notifier.listScheduled()).toEqual([]);
  });

  test('deletes backups from the cache', async () => {
    const runtime = await createSmallRuntime();
    const path = await createBackup(runtime);
    await eraseEverything(runtime);
    expect(await runtime.services.files.getSize(path)).toBeNull();
  });
});

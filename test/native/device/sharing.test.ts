import {nativeModules} from '../support/nativeModules';
import {files} from '@device/files';
import {sharing} from '@device/sharing';
import {captureView} from '@device/viewShot';

const {open} = nativeModules.RNShare;

beforeEach(() => open.mockResolvedValue({success: true}));

it('shares cached files in place', async () => {
  const paths = ['cache/a.csv', 'cache/b.csv'];

  expect(await sharing.shareFiles(paths, 'text/csv')).toBe(true);
  expect(open.mock.calls[0][0]).toMatchObject({
    urls: await Promise.all(paths.map(files.getUri)),
    type: 'text/csv',
  });
});

it('shares a permanent file through a copy in the cache', async () => {
  await files.writeFile('receipts/a.pdf', 'pdf', 'utf8');
  await sharing.shareFiles(['receipts/a.pdf'], 'application/pdf');

  const copyPath = 'cache/outgoing/receipts/a.pdf';
  expect(open.mock.calls[0][0].urls).toEqual([await files.getUri(copyPath)]);
  expect(await files.readFile(copyPath, 'utf8')).toBe('pdf');
});

it('returns false on cancel', async () => {
  open.mockResolvedValue({success: false, message: 'CANCELED'});

  expect(await sharing.shareFiles(['cache/a.csv'], 'text/csv')).toBe(false);
});

it('rejects when the share sheet fails', async () => {
  open.mockRejectedValue(new Error('not_available'));

  await expect(sharing.shareFiles(['cache/a.csv'], 'text/csv')).rejects.toThrow(
    'not_available',
  );
});

it.each(['/captures/a.png', 'file:///captures/a.png'])(
  'returns the capture %s as a file URI',
  async location => {
    const viewTag = 1;
    nativeModules.RNViewShot.captureRef.mockResolvedValue(location);

    expect(await captureView(viewTag)).toBe('file:///captures/a.png');
  },
);

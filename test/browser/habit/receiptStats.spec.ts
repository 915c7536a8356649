import {readFile} from 'node:fs/promises';
import {expect, test} from '../support/fixtures';

test('the card with the count and the streak is shared as an image', async ({
  app,
  page,
}) => {
  await app.openSample('scan-streak');
  await app.openMenuItem('Receipt stats');
  await expect(page.getByTestId('share-card')).toHaveText(
    'Daysworth Your money, in days 6 receipts scanned 3-week streak Last 12 weeks',
    {useInnerText: true},
  );

  const [download] = await Promise.all([
    page.waitForEvent('download'),
    app.tapButton('Share card'),
  ]);

  const image = await readFile(await download.path());
  expect(image.toString('latin1', 1, 4)).toBe('PNG');
});

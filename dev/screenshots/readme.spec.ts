import {DARK_COLORS, LIGHT_COLORS} from '@constants/colors/colors';
import {
  openTab,
  tapRole,
  tapTestId,
  waitForRates,
} from '../../test/browser/screens/actions';
import {visitScreens} from '../../test/browser/screens/visitScreens';
import {waitUntilIdle} from '../../test/browser/screens/waitUntilIdle';
import {test} from '../../test/browser/support/fixtures';

const TOURS = [
  {home: [waitForRates], spending: [openTab('Insights', 'Spending')]},
  {product: [openTab('Receipts', 'Products'), tapTestId('product-row')]},
  {trend: [openTab('Insights'), tapRole('tab', 'Trend')]},
];

const COLLAGE_CSS = `
  body {display: flex; gap: 30px; width: max-content; margin: 0; padding: 30px; background: #e4e4ee}
  img {width: 390px; padding-top: 20px; border-radius: 32px}
`;

test.use({deviceScaleFactor: 1.3, viewport: {width: 390, height: 860}});

test('capture the README picture', async ({app, page, context}) => {
  const images = [];
  await visitScreens(
    {app, page},
    {sampleId: 'life', tours: TOURS},
    async screenName => {
      const isDark = screenName === 'trend';
      const {background} = isDark ? DARK_COLORS : LIGHT_COLORS;
      await page.emulateMedia({colorScheme: isDark ? 'dark' : 'light'});
      await waitUntilIdle(page);
      const png = await page.screenshot();
      images.push(
        `<img style="background: ${background}" src="data:image/png;base64,${png.toString('base64')}">`,
      );
    },
  );

  const collage = await context.newPage();
  await collage.setContent(
    `<!doctype html><style>${COLLAGE_CSS}</style>${images.join('')}`,
  );
  await collage
    .locator('body')
    .screenshot({path: '.cache/screenshots/readme.png'});
});

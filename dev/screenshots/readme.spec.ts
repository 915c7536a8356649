import {openTab, tapRole, tapTestId} from '../../test/browser/screens/actions';
import {visitScreens} from '../../test/browser/screens/visitScreens';
import {waitUntilIdle} from '../../test/browser/screens/waitUntilIdle';
import {test} from '../../test/browser/support/fixtures';

const waitForRates = ({page}) =>
  page.getByText('rates from').waitFor({state: 'detached'});

const TOURS = [
  {home: [waitForRates], spending: [openTab('Insights', 'Spending')]},
  {product: [openTab('Receipts', 'Products'), tapTestId('product-row')]},
  {trend: [openTab('Insights'), tapRole('tab', 'Trend')]},
];

const STYLE = `
  body {display: flex; gap: 28px; width: max-content; margin: 0; padding: 28px; background: #e4e4ee}
  img {width: 390px; border-radius: 32px}
`;

test.use({deviceScaleFactor: 1.5, viewport: {width: 390, height: 820}});

test('capture the README picture', async ({app, page, context}) => {
  const images = [];
  await visitScreens(
    {app, page},
    {sampleId: 'life', tours: TOURS},
    async screenName => {
      await page.emulateMedia({
        colorScheme: screenName === 'trend' ? 'dark' : 'light',
      });
      await waitUntilIdle(page);
      const png = await page.screenshot();
      images.push(
        `<img src="data:image/png;base64,${png.toString('base64')}">`,
      );
    },
  );

  const collage = await context.newPage();
  await collage.setContent(
    `<!doctype html><style>${STYLE}</style>${images.join('')}`,
  );
  await collage
    .locator('body')
    .screenshot({path: '.cache/screenshots/readme.png'});
});

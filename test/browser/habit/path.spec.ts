import {expect, test} from '../support/fixtures';

const getCard = page => page.getByTestId('next-step');

const followCard = async (page, expectedText) => {
  await expect(getCard(page)).toContainText(expectedText);
  await getCard(page).click();
};

const saveBalance = async app => {
  await app.fillField('What does the account hold?', '2700');
  await app.tapButton('Save balance');
};

const scanReceipt = async (app, sampleLabel) => {
  await app.tapButton(sampleLabel);
  await app.getText(/^banane$/i).waitFor();
  await app.tapButton('Save receipt');
  await app.getButton(/^Log total/).waitFor();
  await app.tapButton('Back');
};

/** In order: the card's text, and what to do on its screen to get back to Home. */
const CARD_TASKS = Object.entries({
  'Update a balance': saveBalance,
  'Add an income': async app => {
    await app.fillField('Amount', '1200');
    await app.tapButton('Save income');
  },
  'Try another lens': async app => {
    await app.getRunwayPill().click();
    await app.openTab('Home');
  },
  'Name part of what you spent': async (app, page) => {
    await app.tapButton(/^Bank/);
    await app.fillField('How much of it?', '150');
    await page.getByRole('radio', {name: 'Car', exact: true}).click();
    await app.tapButton('Save part');
    await app.getButton(/^Bank.* named/).waitFor();
    await app.tapButton('Back');
  },
  'See where it goes': async app => {
    await app.getButton(/^Car/).waitFor();
    await app.openTab('Home');
  },
  'Price something in days': async app => {
    await app.fillField('What does it cost?', '60');
    await app.openMenuItem('Home');
  },
  'Look at your trend': async app => {
    await app.getText('How it adds up').waitFor();
    await app.openTab('Home');
  },
  'Correct a slip': async app => {
    await app.tapButton(/\+[€$]1,/);
    await app.tapButton('Correct');
    await app.fillField('Amount', '1250');
    await app.tapButton('Save correction');
    await app.getButton(/^The original entry/).waitFor();
    await app.tapButton('Back');
    await app.openTab('Home');
  },
  'Add a loan or a card': async app => {
    await app.tapButton('Add a loan');
    await app.fillField('What do you owe?', '6000');
    await app.fillField('Name', 'Car loan');
    await app.fillField('Yearly interest (APR)', '12');
    await app.fillField('Monthly payment', '300');
    await app.tapButton('Save loan');
    await app.openTab('Home');
  },
  'Scan a receipt': app => scanReceipt(app, 'Groceries at Market Lipa'),
  'Keep a warranty': async (app, page) => {
    await app.tapButton(/Market Lipa/);
    await page.getByRole('switch', {name: 'Warranty'}).click();
    await app.tapButton('Save warranty');
    await app.tapButton(/^Skip/);
    await app.getButton(/^Log total/).waitFor();
    await app.tapButton('Back');
    await app.openTab('Home');
  },
  'Track your own inflation': async app => {
    await app.tapButton('Track a product');
    await app.tapButton(/^banane/i);
    await app.openTab('Home');
  },
  'Unlocks when you scan the same product from two shops': app =>
    scanReceipt(app, 'Groceries at Super Bor'),
  'Find out where': async app => {
    await app.getButton(/Super Bor/).waitFor();
    await app.openTab('Home');
  },
});

test('the next-step card alone leads from a fresh install to the end of the path', async ({
  app,
  page,
}) => {
  test.slow();
  await app.openSample('empty');
  await app.tapButton('Get started');
  await app.tapButton('Continue with EUR');
  await app.fillField('What does the account hold?', '3000');
  await app.tapButton('Continue');
  await app.tapButton('Finish');
  await getCard(page).waitFor();
  await app.advanceClock(20);
  await app.getButton('Get my runway').waitFor();

  for (const [cardText, performTask] of CARD_TASKS) {
    await test.step(cardText, async () => {
      await followCard(page, cardText);
      await performTask(app, page);
    });
  }
  await followCard(page, 'You’ve walked the whole path');

  await expect(app.getText('13 of 13')).toBeVisible();
  await expect(app.getText('0 mastered')).toBeVisible();
});

test('the card’s earlier balance gives a runway on the first day', async ({
  app,
}) => {
  await app.openSample('first-day');

  await app.tapButton('Add an earlier balance');
  await app.fillField('What did the account hold?', '4500');
  await app.tapButton('Save balance');

  await expect(app.getHeadline()).toHaveText('60');
});

test('a step done after abandoning the card’s screen is mastered', async ({
  app,
  page,
}) => {
  await app.openSample('first-day');
  await followCard(page, 'Update a balance');
  await app.tapButton('Back');

  await app.tapButton('Update balance');
  await saveBalance(app);

  await app.openMenuItem('Your path');
  await expect(page.getByTestId('path-step-balance')).toContainText(
    'Mastered on 16 June',
  );
});

test('a step that was put off returns when it is resumed', async ({
  app,
  page,
}) => {
  await app.openSample('one-month');
  await app.tapButton('Not now');
  await expect(getCard(page)).toContainText('Name part of what you spent');
  await app.openMenuItem('Your path');

  await app.tapButton(/Put off.*Resume$/);

  await app.openMenuItem('Home');
  await expect(getCard(page)).toContainText('Try another lens');
});

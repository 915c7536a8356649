// Each function returns an action, which receives the test's fixtures.

export const tapRole =
  (role, name) =>
  ({page}) =>
    page.getByRole(role, {name, exact: true}).first().click();

export const tapButton = name => tapRole('button', name);

export const tapTestId =
  testId =>
  ({page}) =>
    page.getByTestId(testId).first().click();

export const fillField =
  (name, text) =>
  ({app}) =>
    app.getField(name).first().fill(text);

export const openTab =
  (...names) =>
  ({app}) =>
    app.openTab(...names);

export const openMenuItem =
  name =>
  ({app}) =>
    app.openMenuItem(name);

export const openQuickAction =
  name =>
  ({app}) =>
    app.openQuickAction(name);

export const setConditions =
  conditions =>
  ({app}) =>
    app.setConditions(conditions);

export const waitForText =
  text =>
  ({app}) =>
    app.getText(text).first().waitFor();

/** Waits on Home for the rates that the app fetches when it opens. */
export const waitForRates = async ({page}) => {
  await page.getByRole('radio', {name: 'BTC', disabled: false}).waitFor();
  await page.getByText('rates from').waitFor({state: 'detached'});
};

export const goBack = tapButton('Back');

const tapSheetButton =
  name =>
  async ({app}) => {
    await app.getSheet().getByRole('button', {name, exact: true}).click();
    await app.getSheet().waitFor({state: 'detached'});
  };

export const closeSheet = tapSheetButton('Close');
export const confirmDiscard = tapSheetButton('Discard');

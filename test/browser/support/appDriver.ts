/** A Wednesday, with no daylight saving change within a month. Tests start at this time. */
export const TEST_START_TIME = '2027-06-16T10:00:00+02:00';

export const createAppDriver = page => {
  // Screens below the current one stay mounted, but hidden from assistive technology.
  const onScreen = page.locator(':visible:not([aria-hidden="true"] *)');
  const getText = text => page.getByText(text, {exact: true}).and(onScreen);
  const getButton = name => page.getByRole('button', {name, exact: true});
  const getField = name => page.getByRole('textbox', {name, exact: true});
  const tapButton = name => getButton(name).click();
  const getSheet = () => page.getByRole('dialog');

  const setConditions = changes =>
    page.evaluate(stateChanges => {
      const {state} = JSON.parse(localStorage.getItem('preview'));
      localStorage.setItem(
        'preview',
        JSON.stringify({state: {...state, ...stateChanges}}),
      );
      window.dispatchEvent(new StorageEvent('storage', {key: 'preview'}));
    }, changes);

  return {
    getText,
    getButton,
    getField,
    getSheet,
    tapButton,
    setConditions,
    getToast: () => page.getByRole('status'),
    getHeadline: () => page.getByTestId('runway-headline'),
    getRunwayPill: () => getButton(/^Runway: /),
    fillField: (name, text) => getField(name).fill(text),

    /** `conditions` are fields of the preview's state, such as `isOffline`. */
    openSample: async (sampleId, conditions = {}) => {
      const state = {
        clockOffsetMs: Date.parse(TEST_START_TIME) - Date.now(),
        ...conditions,
      };
      await page.addInitScript(stored => {
        localStorage.preview ??= stored;
      }, JSON.stringify({state}));
      await page.goto(`/?sample=${sampleId}`);
      // Replaying a large sample is slow, so only the test's own timeout applies.
      await page.getByRole('heading').first().waitFor({timeout: 0});
    },

    advanceClock: async dayCount => {
      const {state} = await page.evaluate(() =>
        JSON.parse(localStorage.getItem('preview')),
      );
      await setConditions({
        clockOffsetMs: state.clockOffsetMs + dayCount * 86_400_000,
      });
    },

    openTab: async (tabName, sectionName) => {
      await page
        .getByRole('tablist', {name: 'Daysworth'})
        .getByRole('tab', {name: tabName})
        .click();
      if (sectionName) {
        await page
          .getByRole('tablist')
          .first()
          .getByRole('tab', {name: sectionName})
          .click();
      }
    },

    openMenuItem: async name => {
      await tapButton('Open menu');
      await page.getByRole('navigation').getByRole('button', {name}).click();
    },

    openQuickAction: async name => {
      await tapButton('Add');
      await getSheet().getByRole('button', {name}).click();
      await getSheet().waitFor({state: 'detached'});
    },

    /** Opens the select box `label` and picks `optionName` in its sheet. */
    selectOption: async (label, optionName) => {
      await page.getByRole('button', {name: `${label}: `}).click();
      await getSheet().getByRole('radio', {name: optionName}).click();
      await getSheet().waitFor({state: 'detached'});
    },

    selectDate: async (label, day) => {
      await page.getByRole('button', {name: `${label}: `}).click();
      await getSheet().getByLabel('Day', {exact: true}).fill(day);
      await tapButton('Done');
    },

    sendEntryEvent: event =>
      page.evaluate(
        data => new BroadcastChannel('entry').postMessage(data),
        event,
      ),

    listScheduledNotifications: () =>
      page.evaluate(() =>
        JSON.parse(localStorage.getItem('scheduledNotifications') ?? '[]'),
      ),
  };
};

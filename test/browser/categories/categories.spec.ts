import {expect, test} from '../support/fixtures';

test.beforeEach(async ({app}) => {
  await app.openSample('first-day');
  await app.openMenuItem('Categories');
});

test('a category takes a new name and icon', async ({app, page}) => {
  await app.tapButton('Fun');
  await app.fillField('Name', 'Sport');
  await page.getByRole('radio', {name: 'Dumbbell'}).click();
  await app.tapButton('Save category');

  await app.tapButton('Sport');

  await expect(page.getByRole('radio', {name: 'Dumbbell'})).toBeChecked();
});

test('a duplicate name is refused at the field', async ({app, page}) => {
  await page.getByRole('tab', {name: 'Incomes'}).click();
  await app.tapButton('New category');
  await app.fillField('Name', ' SALARY ');

  await app.tapButton('Save category');

  await expect(page.getByRole('alert')).toHaveText(
    'You already have a category called “Salary”.',
  );
});

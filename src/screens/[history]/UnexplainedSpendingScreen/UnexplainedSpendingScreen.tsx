import {Page} from '@components/templates/Page';

export const UnexplainedSpendingScreen = () => (
  <Page title="UnexplainedSpending" />
);

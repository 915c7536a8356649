import {Page} from '@components/templates/Page';

export const PaymentEditorScreen = () => <Page title="PaymentEditor" />;

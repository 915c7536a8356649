import {CorrectionLoader} from '@components/templates/CorrectionLoader';
import type {RootScreenProps} from '@interfaces/routes';
import {PaymentForm} from './partials/PaymentForm';

export const PaymentEditorScreen = ({
  route: {params},
}: RootScreenProps<'PaymentEditor'>) => (
  <CorrectionLoader correctsId={params.correctsId}>
    {original => <PaymentForm loanId={params.loanId} original={original} />}
  </CorrectionLoader>
);

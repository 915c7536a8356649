import {CorrectionLoader} from '@components/templates/CorrectionLoader';
import type {RootScreenProps} from '@interfaces/routes';
import {BalanceForm} from './partials/BalanceForm';

export const UpdateBalanceScreen = ({
  route,
}: RootScreenProps<'UpdateBalance'>) => {
  const {correctsId, ...options} = route.params ?? {};
  return (
    <CorrectionLoader correctsId={correctsId}>
      {original => <BalanceForm original={original} {...options} />}
    </CorrectionLoader>
  );
};

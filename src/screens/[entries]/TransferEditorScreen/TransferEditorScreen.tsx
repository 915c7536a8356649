import {faRightLeft} from '@fortawesome/free-solid-svg-icons/faRightLeft';
import {EmptyState} from '@components/molecules/EmptyState';
import {CorrectionLoader} from '@components/templates/CorrectionLoader';
import {Page} from '@components/templates/Page';
import {PageScroll} from '@components/templates/PageScroll';
import {strings} from '@constants/languages';
import {isActive} from '@domain/ledger/account';
import {useAppStore} from '@hooks/useAppStore';
import type {RootScreenProps} from '@interfaces/routes';
import {TransferForm} from './partials/TransferForm';

const text = strings.transfer;

export const TransferEditorScreen = ({
  navigation,
  route,
}: RootScreenProps<'TransferEditor'>) => {
  const {correctsId, ...accountIds} = route.params ?? {};
  const activeCount = useAppStore(
    ({accounts}) => accounts.filter(isActive).length,
  );
  if (activeCount < 2 && correctsId === undefined) {
    return (
      <Page title={text.title} subtitle={text.subtitle}>
        <PageScroll>
          <EmptyState
            icon={faRightLeft}
            tint="teal"
            title={text.needsAccountTitle}
            message={text.needsAccount}
            action={{
              label: text.addAccount,
              onPress: () => navigation.navigate('AccountEditor'),
            }}
          />
        </PageScroll>
      </Page>
    );
  }
  return (
    <CorrectionLoader correctsId={correctsId}>
      {original => <TransferForm original={original} {...accountIds} />}
    </CorrectionLoader>
  );
};

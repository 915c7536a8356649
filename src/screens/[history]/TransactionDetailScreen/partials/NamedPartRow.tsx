import {Amount} from '@components/molecules/Amount';
import {ListRow} from '@components/molecules/ListRow';
import {getCategoryIcon} from '@constants/icons/categoryIcons';
import {strings} from '@constants/languages';
import {isActive, type Account} from '@domain/ledger/account';
import type {NamedPart} from '@domain/ledger/transaction';
import {useAppNavigation} from '@hooks/useAppNavigation';
import {useAppStore} from '@hooks/useAppStore';
import {joinCaptions} from '@utils/describeLine';

interface NamedPartRowProps {
  part: NamedPart;
  account: Account;
}

export const NamedPartRow = ({part, account}: NamedPartRowProps) => {
  const navigation = useAppNavigation();
  const category = useAppStore(({categories}) =>
    categories.find(({id}) => id === part.categoryId)!,
  );
  const openEditor = () =>
    navigation.navigate('NamedPartEditor', {
      transactionId: part.transactionId,
      partId: part.id,
    });
  return (
    <ListRow
      {...getCategoryIcon(category)}
      title={category.name}
      subtitle={joinCaptions([
        part.isOneOff && strings.common.fields.isOneOff,
        part.note,
      ])}
      trailing={
        <Amount money={{amount: part.amount, currency: account.currency}} />
      }
      onPress={isActive(account) ? openEditor : undefined}
    />
  );
};

import {useState} from 'react';
import {View} from 'react-native';
import {Chip} from '@components/atoms/Chip';
import {ListRow} from '@components/molecules/ListRow';
import {Sheet} from '@components/organisms/Sheet';
import {getAccountIcon} from '@constants/icons/accountIcons';
import {strings} from '@constants/languages';
import {isActive} from '@domain/ledger/account';
import {useAppNavigation} from '@hooks/useAppNavigation';
import {useAppStore} from '@hooks/useAppStore';

const text = strings.accounts;

/** A chip that lists the archived accounts, if there are any. */
export const ArchiveChip = () => {
  const navigation = useAppNavigation();
  const archivedAccounts = useAppStore(({accounts}) =>
    accounts.filter(account => !isActive(account)),
  );
  const [isOpen, setIsOpen] = useState(false);
  if (archivedAccounts.length === 0) {
    return null;
  }
  return (
    <>
      <Chip
        label={text.archivedCount(archivedAccounts.length)}
        onPress={() => setIsOpen(true)}
      />
      <Sheet
        title={text.archivedTitle}
        isOpen={isOpen}
        onClose={() => setIsOpen(false)}>
        <View>
          {archivedAccounts.map(account => (
            <ListRow
              key={account.id}
              {...getAccountIcon(account)}
              title={account.name}
              onPress={() => {
                setIsOpen(false);
                navigation.navigate('AccountDetail', {accountId: account.id});
              }}
            />
          ))}
        </View>
      </Sheet>
    </>
  );
};

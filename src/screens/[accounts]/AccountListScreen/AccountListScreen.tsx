import {faPlus} from '@fortawesome/free-solid-svg-icons/faPlus';
import {faSliders} from '@fortawesome/free-solid-svg-icons/faSliders';
import {useState} from 'react';
import {StyleSheet, View} from 'react-native';
import {Button} from '@components/atoms/Button';
import {Chip} from '@components/atoms/Chip';
import {AccountCards} from '@components/organisms/AccountCards';
import {HistoryList} from '@components/organisms/HistoryList';
import {strings} from '@constants/languages';
import {SPACING} from '@constants/theme/metrics';
import {isActive} from '@domain/ledger/account';
import {useAppNavigation} from '@hooks/useAppNavigation';
import {useAppStore} from '@hooks/useAppStore';
import {ArchiveChip} from './partials/ArchiveChip';

const text = strings.accounts;
/** A longer name would wrap the update button's label. */
const MAX_BUTTON_NAME_LENGTH = 14;

export const AccountListScreen = () => {
  const navigation = useAppNavigation();
  const activeAccounts = useAppStore(({accounts}) => accounts.filter(isActive));
  const [selectedId, setSelectedId] = useState<string>();
  // The last account cannot be archived; none is left only after erasing all data.
  const account =
    activeAccounts.find(({id}) => id === selectedId) ?? activeAccounts[0];
  if (!account) {
    return null;
  }
  const accountId = account.id;
  const openDetail = () => navigation.navigate('AccountDetail', {accountId});
  return (
    <HistoryList
      filter={{accountId}}
      header={
        <>
          <AccountCards
            accounts={activeAccounts}
            selectedId={accountId}
            onSelect={id =>
              id === accountId ? openDetail() : setSelectedId(id)
            }
          />
          <Button
            label={
              account.name.length > MAX_BUTTON_NAME_LENGTH
                ? strings.navigation.quickActions.balance.title
                : text.updateNamed(account.name)
            }
            onPress={() => navigation.navigate('UpdateBalance', {accountId})}
          />
          <View style={styles.links}>
            <Chip icon={faSliders} label={text.details} onPress={openDetail} />
            <Chip
              icon={faPlus}
              label={text.add}
              onPress={() => navigation.navigate('AccountEditor')}
            />
            <ArchiveChip />
          </View>
        </>
      }
    />
  );
};

const styles = StyleSheet.create({
  // The chips' touch targets supply the spacing.
  links: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: 6,
    marginVertical: -SPACING.xs,
  },
});

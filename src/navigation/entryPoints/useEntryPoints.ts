import {CommonActions, StackActions} from '@react-navigation/native';
import {useCallback, useEffect} from 'react';
import {Keyboard} from 'react-native';
import {useAppNavigation} from '@hooks/useAppNavigation';
import {useRuntime} from '@hooks/useRuntime';
import {getEntryRoute, type EntryRequest, type EntryRoute} from '../linking';
import {useCopiedLinkOffer} from './useCopiedLinkOffer';

// `navigate` would overwrite the params of an open screen with the same name.
const toNavigationAction = ({name, params}: EntryRoute) =>
  params ? StackActions.push(name, params) : CommonActions.navigate(name);

/** Call it after onboarding: entry events are buffered until it subscribes. */
export const useEntryPoints = (): void => {
  const {services, store} = useRuntime();
  const navigation = useAppNavigation();

  const openRequest = useCallback(
    (request: EntryRequest) => {
      const route = getEntryRoute(request);
      // A delivered reminder can outlive its account, after an erase or a restore.
      const isAccountMissing =
        route?.name === 'UpdateBalance' &&
        !store
          .getState()
          .accounts.some(({id}) => id === route.params?.accountId);
      if (route && !isAccountMissing) {
        Keyboard.dismiss();
        navigation.dispatch(toNavigationAction(route));
      }
    },
    [navigation, store],
  );

  useEffect(
    () => services.events.onEntry(openRequest),
    [openRequest, services],
  );
  useCopiedLinkOffer(text => openRequest({type: 'clipboard', text}));
};

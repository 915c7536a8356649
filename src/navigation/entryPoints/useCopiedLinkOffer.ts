import {use, useEffect, useEffectEvent, useRef} from 'react';
import {claimCopiedLink} from '@actions/copiedLink';
import {strings} from '@constants/languages';
import {ToastContext} from '@context/ToastContext';
import {useAction} from '@hooks/useAction';
import {useRuntime} from '@hooks/useRuntime';

const text = strings.navigation.copiedLink;

/** Offers a copied receipt link once, at start-up or on return to the app. */
export const useCopiedLinkOffer = (
  onAccept: (linkText: string) => void,
): void => {
  const runtime = useRuntime();
  const {runAction} = useAction();
  const showToast = use(ToastContext);
  const {clipboard, events} = runtime.services;
  const hadLinkRef = useRef(false);

  const offerLink = useEffectEvent(async () => {
    const hasLink = await clipboard.mayContainLink();
    const isNewLink = hasLink && !hadLinkRef.current;
    hadLinkRef.current = hasLink;

    // Where reading prompts the user, the link stays unread until they ask for it.
    if (clipboard.readRequiresPrompt && isNewLink) {
      showToast({
        message: text.unreadMessage,
        detail: text.unreadDetail,
        action: {
          label: text.paste,
          onPress: () =>
            runAction(async () => onAccept(await clipboard.readText())),
        },
      });
    }
    if (!clipboard.readRequiresPrompt && hasLink) {
      const url = await claimCopiedLink(runtime, await clipboard.readText());
      if (url) {
        showToast({
          message: text.message,
          isPersistent: true,
          action: {label: text.open, onPress: () => onAccept(url)},
        });
      }
    }
  });

  useEffect(() => {
    // The offer is optional, so a failed clipboard read is not reported.
    const tryOfferLink = () => offerLink().catch(() => {});
    tryOfferLink();
    return events.onForeground(tryOfferLink);
  }, [events]);
};

import {useEffect, useEffectEvent} from 'react';
import {WebView} from 'react-native-webview';
import type {WebPageProps} from '@interfaces/nativeViews';

const HTTPS_AUTHORITY = /^https:\/\/([a-z\d.-]+)(?::\d+)?(?:[/?#]|$)/i;

const isOnHost = (url: string, host: string) =>
  HTTPS_AUTHORITY.exec(url)?.[1]?.toLowerCase() === host.toLowerCase();

// Without a handler, Android opens a new window in the browser.
const ignoreNewWindow = () => {};

export const WebPage = ({url, allowedHost, onError}: WebPageProps) => {
  // Android does not call `onShouldStartLoadWithRequest` for the first page.
  const isAllowed = isOnHost(url, allowedHost);

  const reportForbiddenUrl = useEffectEvent(onError);
  useEffect(() => {
    if (!isAllowed) {
      reportForbiddenUrl();
    }
  }, [isAllowed]);

  if (!isAllowed) {
    return null;
  }
  return (
    <WebView
      source={{uri: url}}
      // The whitelist matches prefixes and opens rejected URLs in the browser.
      originWhitelist={['*']}
      onShouldStartLoadWithRequest={request =>
        isOnHost(request.url, allowedHost)
      }
      onOpenWindow={ignoreNewWindow}
      allowsLinkPreview={false}
      startInLoadingState
      onError={onError}
      onHttpError={onError}
      onRenderProcessGone={onError}
      onContentProcessDidTerminate={onError}
    />
  );
};

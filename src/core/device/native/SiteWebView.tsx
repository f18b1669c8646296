import { WebView } from 'react-native-webview';
import type { ShouldStartLoadRequest } from 'react-native-webview/lib/WebViewTypes';

import { openExternalUrl } from '@/core/links';

import type { WebViewProps } from '../types';

/** Shows the host of `url` only; links to other hosts open in the system browser. */
export function SiteWebView({ url, onLoad, onError }: WebViewProps) {
  function shouldLoad(request: ShouldStartLoadRequest): boolean {
    // originWhitelist matches by prefix, so the host is compared here.
    const isSameHost = new URL(request.url).host === new URL(url).host;
    if (isSameHost || request.isTopFrame === false) return true;
    openExternalUrl(request.url);
    return false;
  }

  return (
    <WebView
      source={{ uri: url }}
      originWhitelist={['*']}
      onShouldStartLoadWithRequest={shouldLoad}
      onLoad={onLoad}
      onError={onError}
      allowsBackForwardNavigationGestures
    />
  );
}

import { useEffect, useRef, useState } from 'react';
import { BackHandler } from 'react-native';
import { WebView } from 'react-native-webview';
import type { ShouldStartLoadRequest } from 'react-native-webview/lib/WebViewTypes';

import { openExternalUrl, openTrustedUrl } from '@/core/links';

import type { WebViewProps } from '../types';

function getSiteHost(url: string): string {
  return new URL(url).host.replace(/^www\./, '');
}

/** Shows the site of `url` only; links to other sites open in the system browser. */
export function SiteWebView({ url, isFocused, onLoad, onError }: WebViewProps) {
  const webView = useRef<WebView>(null);
  const [canGoBack, setCanGoBack] = useState(false);

  // Android's back button steps through the site's history before it leaves the screen.
  useEffect(() => {
    if (!canGoBack || !isFocused) return;
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      webView.current?.goBack();
      return true;
    });
    return () => subscription.remove();
  }, [canGoBack, isFocused]);

  function shouldLoad(request: ShouldStartLoadRequest): boolean {
    // originWhitelist matches by prefix, so the host is compared here.
    if (getSiteHost(request.url) === getSiteHost(url) || request.isTopFrame === false) return true;
    if (request.url.startsWith('tel:')) openTrustedUrl(request.url);
    else openExternalUrl(request.url);
    return false;
  }

  return (
    <WebView
      ref={webView}
      source={{ uri: url }}
      originWhitelist={['*']}
      onShouldStartLoadWithRequest={shouldLoad}
      onNavigationStateChange={(state) => setCanGoBack(state.canGoBack)}
      onLoad={onLoad}
      onError={onError}
      allowsBackForwardNavigationGestures
    />
  );
}

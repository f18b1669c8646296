import type { WebViewProps } from '@/core/device/types';

export function BrowserWebView({ url, onLoad }: WebViewProps) {
  return (
    <iframe
      title={url}
      src={url}
      onLoad={onLoad}
      style={{ flex: 1, border: 0, background: 'white' }}
    />
  );
}

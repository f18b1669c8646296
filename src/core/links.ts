import * as Linking from 'expo-linking';
import { t } from 'i18next';

import { showToast } from './toast';

const ALLOWED_SCHEME = /^(https?|mailto):/i;

/** Opens an address of any scheme, so the caller must have built `url` or checked its scheme. */
export function openTrustedUrl(url: string): void {
  Linking.openURL(url).catch(() => showToast(t('common.linkFailed')));
}

/** Opens a web or mail address outside the app, and ignores every other scheme. */
export function openExternalUrl(url: string): void {
  if (ALLOWED_SCHEME.test(url)) openTrustedUrl(url);
}

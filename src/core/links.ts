import * as Linking from 'expo-linking';
import { t } from 'i18next';

import { showToast } from './toast';

const ALLOWED_SCHEME = /^(https?|mailto):/i;

/** Opens a web or mail address outside the app, and ignores every other scheme. */
export function openExternalUrl(url: string): void {
  if (!ALLOWED_SCHEME.test(url)) return;
  Linking.openURL(url).catch(() => showToast(t('common.linkFailed')));
}

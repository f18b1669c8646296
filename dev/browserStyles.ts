import { typography } from '@/tokens';
import { JetBrainsMono_700Bold } from '@expo-google-fonts/jetbrains-mono/700Bold';
import { PlusJakartaSans_400Regular } from '@expo-google-fonts/plus-jakarta-sans/400Regular';
import { PlusJakartaSans_500Medium } from '@expo-google-fonts/plus-jakarta-sans/500Medium';
import { PlusJakartaSans_700Bold } from '@expo-google-fonts/plus-jakarta-sans/700Bold';
import { PlusJakartaSans_800ExtraBold } from '@expo-google-fonts/plus-jakarta-sans/800ExtraBold';
import i18next from 'i18next';

const FONT_FILES = [
  { ...typography.body, url: PlusJakartaSans_400Regular },
  { ...typography.caption, url: PlusJakartaSans_500Medium },
  { ...typography.bodyStrong, url: PlusJakartaSans_700Bold },
  { ...typography.heading, url: PlusJakartaSans_800ExtraBold },
  { ...typography.mono, url: JetBrainsMono_700Bold },
];

// react-native-web ignores thumbColor on a switch that is on, and draws it teal.
const SWITCH_THUMB_RULE = 'div:has(+ input[role="switch"]) { background-color: white !important }';

/** Makes the preview look like a phone build. */
export function applyBrowserStyles(): void {
  document.head.appendChild(document.createElement('style')).textContent = SWITCH_THUMB_RULE;
  // In a browser, a font asset is its URL.
  for (const { fontFamily, fontWeight, url } of FONT_FILES) {
    document.fonts.add(new FontFace(fontFamily, `url(${url})`, { weight: fontWeight }));
  }
  // The browser's default fallback for Japanese glyphs may be a serif; a phone's never is.
  i18next.on('languageChanged', (language) => (document.documentElement.lang = language));
}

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

/** Declares the font families that a phone build embeds. In a browser, an asset is its URL. */
export function loadBrowserFonts(): void {
  for (const { fontFamily, fontWeight, url } of FONT_FILES) {
    document.fonts.add(new FontFace(fontFamily, `url(${url})`, { weight: fontWeight }));
  }
  // The browser's default fallback for Japanese glyphs may be a serif; a phone's never is.
  i18next.on('languageChanged', (language) => (document.documentElement.lang = language));
}

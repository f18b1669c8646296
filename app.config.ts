import type { ExpoConfig } from 'expo/config';

const PRIMARY_COLOR = '#1D61E7';
const applicationId = process.env.SHIRUBE_APPLICATION_ID ?? 'jp.ac.example.shirube';
const apiUrl = process.env.EXPO_PUBLIC_API_URL;
const appLinkHost = apiUrl ? new URL(apiUrl).host : undefined;

function defineFont(packageName: string, filePrefix: string, variant: string) {
  const path = `node_modules/@expo-google-fonts/${packageName}/${variant}/${filePrefix}_${variant}.ttf`;
  return { path, weight: parseInt(variant, 10) };
}

// One family with several weights, so that Japanese fallback glyphs get the same weight.
const fontFamilies = [
  {
    fontFamily: 'Plus Jakarta Sans',
    fontDefinitions: ['400Regular', '500Medium', '700Bold', '800ExtraBold'].map((variant) =>
      defineFont('plus-jakarta-sans', 'PlusJakartaSans', variant),
    ),
  },
  {
    fontFamily: 'JetBrains Mono',
    fontDefinitions: [defineFont('jetbrains-mono', 'JetBrainsMono', '700Bold')],
  },
];

const config: ExpoConfig = {
  name: 'Shirube',
  slug: 'shirube',
  scheme: 'shirube',
  version: '0.2.0',
  platforms: ['ios', 'android'],
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  icon: './assets/icon.png',
  locales: { en: './assets/locales/en.json', ja: './assets/locales/ja.json' },
  ios: {
    bundleIdentifier: applicationId,
    associatedDomains: appLinkHost ? [`applinks:${appLinkHost}`] : [],
    config: { usesNonExemptEncryption: false },
  },
  android: {
    package: applicationId,
    googleServicesFile: process.env.SHIRUBE_GOOGLE_SERVICES_FILE,
    adaptiveIcon: { foregroundImage: './assets/mark.png', backgroundColor: PRIMARY_COLOR },
    allowBackup: false,
    blockedPermissions: [
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.WRITE_EXTERNAL_STORAGE',
      'android.permission.SYSTEM_ALERT_WINDOW',
    ],
    intentFilters: appLinkHost
      ? [
          {
            action: 'VIEW',
            autoVerify: true,
            category: ['BROWSABLE', 'DEFAULT'],
            data: [{ scheme: 'https', host: appLinkHost, path: '/sign-in/verify' }],
          },
        ]
      : [],
  },
  plugins: [
    ['expo-router', { sitemap: false }],
    '@react-native-community/datetimepicker',
    // A change of the phone's language restarts the activity, which reads the language again.
    [
      'expo-localization',
      { supportedLocales: ['en', 'ja'], allowDynamicLocaleChangesAndroid: false },
    ],
    ['expo-secure-store', { faceIDPermission: false }],
    [
      'expo-camera',
      {
        cameraPermission: 'Staff use the camera to scan tickets at the door.',
        microphonePermission: false,
        recordAudioAndroid: false,
      },
    ],
    [
      'expo-notifications',
      { icon: './assets/notification-icon.png', color: PRIMARY_COLOR, defaultChannel: 'default' },
    ],
    [
      'expo-splash-screen',
      { image: './assets/mark.png', imageWidth: 200, backgroundColor: PRIMARY_COLOR },
    ],
    [
      'expo-font',
      {
        android: { fonts: fontFamilies },
        ios: {
          fonts: fontFamilies.flatMap((family) => family.fontDefinitions.map(({ path }) => path)),
        },
      },
    ],
  ],
  experiments: { typedRoutes: true },
};

export default config;

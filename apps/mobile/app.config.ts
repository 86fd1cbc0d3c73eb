import type { ExpoConfig } from 'expo/config';
import { version } from './package.json';

const ID = 'app.saju.log';

/** Only a development build, pointed at a machine on the LAN, may speak plain HTTP. */
const isOnLan = process.env.EXPO_PUBLIC_API_URL?.startsWith('http://') ?? false;

const config: ExpoConfig = {
  name: 'Saju Log',
  slug: 'saju-log',
  scheme: 'sajulog',
  version,
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  icon: './assets/icon.png',
  locales: {
    ko: { ios: { CFBundleDisplayName: '사주 상담록' }, android: { app_name: '사주 상담록' } },
    en: { ios: { CFBundleDisplayName: 'Saju Log' }, android: { app_name: 'Saju Log' } },
  },
  ios: {
    bundleIdentifier: ID,
    supportsTablet: true,
    config: { usesNonExemptEncryption: false },
    infoPlist: { NSAppTransportSecurity: { NSAllowsArbitraryLoads: false, NSAllowsLocalNetworking: isOnLan } },
  },
  android: {
    package: ID,
    allowBackup: false,
    adaptiveIcon: { foregroundImage: './assets/emblem.png', backgroundColor: '#E0E7FF' },
    blockedPermissions: [
      'SYSTEM_ALERT_WINDOW',
      'READ_EXTERNAL_STORAGE',
      'WRITE_EXTERNAL_STORAGE',
      'VIBRATE',
      'ACCESS_WIFI_STATE',
      'USE_BIOMETRIC',
      'USE_FINGERPRINT',
    ].map((name) => `android.permission.${name}`),
  },
  web: { output: 'single', favicon: './assets/icon.png' },
  experiments: { reactCompiler: true },
  plugins: [
    ['expo-router', { sitemap: false }],
    'expo-sqlite',
    // Its backup rules also keep the database out of Android's phone-to-phone transfer.
    ['expo-secure-store', { faceIDPermission: false }],
    ['expo-localization', { supportedLocales: ['ko', 'en'] }],
    [
      'expo-splash-screen',
      {
        image: './assets/emblem.png',
        imageWidth: 200,
        backgroundColor: '#ffffff',
        dark: { backgroundColor: '#09090b' },
      },
    ],
    './plugins/no-icloud-backup',
  ],
};

export default config;

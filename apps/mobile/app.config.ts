import type { ExpoConfig } from 'expo/config';
import { version } from './package.json';

const ID = 'app.saju.log';

/** Only a development build, pointed at a machine on the LAN, may speak plain HTTP. */
const isOnLan = process.env.EXPO_PUBLIC_API_URL?.startsWith('http://') ?? false;

const FACE_ID = 'Face ID unlocks the app, if you switch its lock on.';

const config: ExpoConfig = {
  name: 'Saju Log',
  slug: 'saju-log',
  scheme: 'sajulog',
  version,
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  icon: './assets/icon.png',
  locales: {
    ko: {
      ios: {
        CFBundleDisplayName: '사주 상담록',
        NSFaceIDUsageDescription: '앱 잠금을 켜면 Face ID로 잠금을 해제합니다.',
      },
      android: { app_name: '사주 상담록' },
    },
    en: {
      ios: { CFBundleDisplayName: 'Saju Log', NSFaceIDUsageDescription: FACE_ID },
      android: { app_name: 'Saju Log' },
    },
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
    // DETECT_SCREEN_CAPTURE must stay: expo-screen-capture uses it as it loads, and Android 14 throws without it.
    blockedPermissions: [
      'SYSTEM_ALERT_WINDOW',
      'READ_EXTERNAL_STORAGE',
      'WRITE_EXTERNAL_STORAGE',
      'VIBRATE',
      'ACCESS_WIFI_STATE',
      'READ_MEDIA_IMAGES',
    ].map((name) => `android.permission.${name}`),
  },
  web: { output: 'single', favicon: './assets/icon.png' },
  experiments: { reactCompiler: true },
  plugins: [
    ['expo-router', { sitemap: false }],
    'expo-sqlite',
    // Its backup rules also keep the database out of Android's phone-to-phone transfer.
    ['expo-secure-store', { faceIDPermission: FACE_ID }],
    ['expo-local-authentication', { faceIDPermission: FACE_ID }],
    // Built with Xcode 27, an app without a scene manifest crashes at launch.
    ['expo-build-properties', { ios: { enableSceneSupport: true } }],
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

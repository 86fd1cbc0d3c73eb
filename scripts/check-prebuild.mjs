// Generates the iOS and Android projects in a temporary folder and checks their text. It needs neither maker's SDK.
import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import { cpSync, existsSync, mkdtempSync, readFileSync, rmSync, symlinkSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { APP, EXPO, install, run } from './workspace.mjs';

const PERMISSIONS = ['ACCESS_NETWORK_STATE', 'DETECT_SCREEN_CAPTURE', 'INTERNET', 'USE_BIOMETRIC', 'USE_FINGERPRINT'];

install();
const project = mkdtempSync(join(tmpdir(), 'saju-prebuild-'));
process.on('exit', () => rmSync(project, { recursive: true }));
for (const name of ['app.config.ts', 'package.json', 'assets', 'plugins'])
  cpSync(join(APP, name), join(project, name), { recursive: true });
symlinkSync(join(APP, 'node_modules'), join(project, 'node_modules'));
run('node', [EXPO, 'prebuild', '--no-install'], { cwd: project, env: { CI: '1' } });

const read = (path) => readFileSync(join(project, path), 'utf8');

const info = read('ios/SajuLog/Info.plist');
assert.match(info, /UIApplicationSceneManifest[^]*<string>EXExpoAppSceneDelegate</);
assert.deepEqual(info.match(/\w+UsageDescription/g), ['NSFaceIDUsageDescription']);
assert.match(info, /NSFaceIDUsageDescription<\/key>\s*<string>Face ID unlocks/);
assert.match(read('ios/SajuLog/Supporting/ko.lproj/InfoPlist.strings'), /NSFaceIDUsageDescription.*앱 잠금/);
const orientations = (key) => info.match(new RegExp(`Orientations${key}</key>\\s*<array>([^]*?)</array>`))[1];
assert.doesNotMatch(orientations(''), /Landscape/, 'An iPhone stays upright');
assert.match(orientations('~ipad'), /LandscapeLeft[^]*LandscapeRight/, 'An iPad turns');
const delegate = read('ios/SajuLog/AppDelegate.swift');
assert.match(delegate, /ExpoReactNativeFactoryProvider[^]*isExcludedFromBackup = true/);
assert.doesNotMatch(delegate, /startReactNative/, 'The scene, not the delegate, starts React Native');

/** What Expo's autolinking finds for Android. */
function linked(command) {
  const args = [join(APP, 'node_modules/expo/bin/autolinking'), command, '--platform', 'android', '--json'];
  return JSON.parse(execFileSync('node', args, { cwd: APP, encoding: 'utf8' }));
}

// Gradle merges each linked module's manifest into the app's, less what the app's removes.
const moduleManifests = [
  ...linked('resolve').modules.flatMap(({ projects }) => projects),
  ...Object.values(linked('react-native-config').dependencies).map(({ platforms }) => platforms.android),
]
  .map(({ sourceDir }) => join(sourceDir, 'src/main/AndroidManifest.xml'))
  .filter(existsSync)
  .map((path) => readFileSync(path, 'utf8'));
const manifest = read('android/app/src/main/AndroidManifest.xml');
const tags = [manifest, ...moduleManifests].join().match(/<uses-permission[^>]*>/g);
const nameOf = (tag) => tag.match(/android:name="(?:android\.permission\.)?([^"]+)"/)[1];
const removed = tags.filter((tag) => tag.includes('tools:node="remove"')).map(nameOf);
assert.deepEqual([...new Set(tags.map(nameOf))].filter((name) => !removed.includes(name)).sort(), PERMISSIONS);
assert.match(manifest, /android:allowBackup="false"/);
assert.match(manifest, /android:screenOrientation="portrait"/);
assert.match(manifest, /android:configChanges="[^"]*orientation\|screenSize/, 'A tablet that turns does not restart');

console.log(`The scene manifest and Face ID text are written. Android asks for ${PERMISSIONS.join(', ')}.`);

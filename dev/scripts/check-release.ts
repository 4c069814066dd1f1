// Checks as much of a phone build as is possible without Xcode or the Android SDK.
import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import {
  cpSync,
  existsSync,
  mkdtempSync,
  readdirSync,
  readFileSync,
  rmSync,
  symlinkSync,
} from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { dependencies } from '../../package.json';
import { TEST_LOGIN } from '../emulators/test-login';
import { EMULATOR_PORTS, EMULATOR_PROJECT_ID } from '../endpoints';

const PLATFORMS = ['ios', 'android'] as const;
type Platform = (typeof PLATFORMS)[number];

const MAX_BUNDLE_BYTES = 7_000_000;
const DEVELOPMENT_SOURCE_PATTERN = /^\/?(dev|tests|bench)\//;
const DEVELOPMENT_STRINGS = [
  TEST_LOGIN.email,
  TEST_LOGIN.password,
  EMULATOR_PROJECT_ID,
  `:${EMULATOR_PORTS.auth}`,
];

/** What prebuild must write to the files in ios/Wayping. */
const IOS_REQUIREMENTS = [
  { name: 'a scene manifest', fileName: 'Info.plist', text: 'EXExpoAppSceneDelegate' },
  { name: 'scene support', fileName: 'AppDelegate.swift', text: 'ExpoReactNativeFactoryProvider' },
  { name: 'the Google Maps key', fileName: 'AppDelegate.swift', text: 'GMSServices.provideAPIKey' },
  { name: 'the Wi-Fi name entitlement', fileName: 'Wayping.entitlements', text: 'wifi-info' },
  { name: 'a camera description', fileName: 'Info.plist', text: 'photograph a floor plan' },
];

/** expo-image-picker and its config plugin add these by default. */
const REMOVED_ANDROID_PERMISSIONS = [
  'RECORD_AUDIO',
  'READ_EXTERNAL_STORAGE',
  'WRITE_EXTERNAL_STORAGE',
];

const RELEASE_ENVIRONMENT = {
  ...process.env,
  EAS_BUILD_PROFILE: 'production',
  EXPO_NO_DOTENV: '1',
  EXPO_NO_TELEMETRY: '1',
  EXPO_OFFLINE: '1',
  EXPO_PUBLIC_FIREBASE_API_KEY: 'release-check',
  EXPO_PUBLIC_FIREBASE_APP_ID: 'release-check',
  EXPO_PUBLIC_FIREBASE_PROJECT_ID: 'release-check',
  GOOGLE_MAPS_ANDROID_API_KEY: 'release-check',
  GOOGLE_MAPS_IOS_API_KEY: 'release-check',
};

function runTool(commandArguments: string[], cwd?: string): string {
  return execFileSync('npx', commandArguments, { cwd, encoding: 'utf8', env: RELEASE_ENVIRONMENT });
}

/** Prebuild rewrites package.json, so it runs in a copy. */
function checkPrebuild(projectDirectory: string): void {
  for (const name of ['app.config.ts', 'assets', 'package.json']) {
    cpSync(name, path.join(projectDirectory, name), { recursive: true });
  }
  symlinkSync(path.resolve('node_modules'), path.join(projectDirectory, 'node_modules'));
  runTool(['expo', 'prebuild', '--no-install'], projectDirectory);
  for (const platform of PLATFORMS) {
    assert(existsSync(path.join(projectDirectory, platform)), `Prebuild wrote no ${platform}/`);
  }
  console.log('Prebuild generates both native projects');
}

function checkIosProject(projectDirectory: string): void {
  for (const { name, fileName, text } of IOS_REQUIREMENTS) {
    const content = readFileSync(path.join(projectDirectory, 'ios/Wayping', fileName), 'utf8');
    assert(content.includes(text), `${fileName} lacks ${name}: expected "${text}"`);
    console.log(`ios: ${fileName} has ${name}`);
  }
}

function checkUnusedPermissions(projectDirectory: string): void {
  const infoPlist = readFileSync(path.join(projectDirectory, 'ios/Wayping/Info.plist'), 'utf8');
  assert(!infoPlist.includes('NSMicrophone'), 'Info.plist has a microphone description');
  const manifestPath = path.join(projectDirectory, 'android/app/src/main/AndroidManifest.xml');
  const manifest = readFileSync(manifestPath, 'utf8');
  for (const name of REMOVED_ANDROID_PERMISSIONS) {
    const removalPattern = new RegExp(`${name}"[^>]* tools:node="remove"`);
    assert(removalPattern.test(manifest), `AndroidManifest.xml does not remove ${name}`);
  }
  console.log('Neither platform declares a microphone or storage permission');
}

function hasNativeCode(packageName: string, platform: Platform): boolean {
  const directoryNames = platform === 'ios' ? ['ios', 'apple'] : ['android'];
  return directoryNames.some((name) => existsSync(path.join('node_modules', packageName, name)));
}

function checkAutolinking(platform: Platform): void {
  const options = ['--platform', platform, '--json'];
  const expoConfig: { modules: { packageName: string }[] } = JSON.parse(
    runTool(['expo-modules-autolinking', 'resolve', ...options]),
  );
  const reactNativeConfig: { dependencies: object } = JSON.parse(
    runTool(['expo-modules-autolinking', 'react-native-config', ...options]),
  );
  const linkedNames = [
    ...expoConfig.modules.map(({ packageName }) => packageName),
    ...Object.keys(reactNativeConfig.dependencies),
  ];

  const nativeNames = Object.keys(dependencies).filter((name) => hasNativeCode(name, platform));
  const unlinkedNames = nativeNames.filter((name) => !linkedNames.includes(name));
  assert(unlinkedNames.length === 0, `Not linked on ${platform}: ${unlinkedNames.join(', ')}`);
  console.log(`${platform}: autolinking finds all ${nativeNames.length} native dependencies`);
}

function checkBundle(exportDirectory: string, platform: Platform): void {
  const bundleDirectory = path.join(exportDirectory, '_expo/static/js', platform);
  const bundleName = readdirSync(bundleDirectory).find((name) => name.endsWith('.hbc'));
  assert(bundleName !== undefined, `No Hermes bundle in ${bundleDirectory}`);
  const bundlePath = path.join(bundleDirectory, bundleName);
  const bundle = readFileSync(bundlePath);
  const { sources }: { sources: string[] } = JSON.parse(readFileSync(`${bundlePath}.map`, 'utf8'));
  assert(sources.includes('/src/App.tsx'), 'Source map paths are not relative to the project');

  const developmentContent = [
    ...sources.filter((source) => DEVELOPMENT_SOURCE_PATTERN.test(source)),
    ...DEVELOPMENT_STRINGS.filter((text) => bundle.includes(text)),
  ];
  assert(
    developmentContent.length === 0,
    `The ${platform} bundle holds ${developmentContent.join(', ')}`,
  );
  assert(
    bundle.length < MAX_BUNDLE_BYTES,
    `The ${platform} bundle has ${bundle.length} bytes; MAX_BUNDLE_BYTES=${MAX_BUNDLE_BYTES}`,
  );
  console.log(
    `${platform}: the bundle has ${(bundle.length / 1e6).toFixed(2)} MB and nothing from dev/`,
  );
}

const outputDirectory = mkdtempSync(path.join(tmpdir(), 'wayping-release-'));
try {
  const projectDirectory = path.join(outputDirectory, 'prebuild');
  checkPrebuild(projectDirectory);
  checkIosProject(projectDirectory);
  checkUnusedPermissions(projectDirectory);
  const exportDirectory = path.join(outputDirectory, 'export');
  runTool([
    'expo',
    'export',
    '--platform',
    'ios',
    '--platform',
    'android',
    '--source-maps',
    '--max-workers',
    '2',
    '--output-dir',
    exportDirectory,
  ]);
  for (const platform of PLATFORMS) {
    checkAutolinking(platform);
    checkBundle(exportDirectory, platform);
  }
} finally {
  rmSync(outputDirectory, { recursive: true });
}

import type { ExpoConfig } from 'expo/config';

import packageJson from './package.json';

const BRAND_BACKGROUND_COLOR = '#0A0E17';
const APPLICATION_ID = 'app.wayping';

const REQUIRED_RELEASE_VARIABLES = [
  'EXPO_PUBLIC_FIREBASE_API_KEY',
  'EXPO_PUBLIC_FIREBASE_PROJECT_ID',
  'EXPO_PUBLIC_FIREBASE_APP_ID',
  'GOOGLE_MAPS_ANDROID_API_KEY',
  'GOOGLE_MAPS_IOS_API_KEY',
];

/** Declared by Expo's template or by a library, for features that Wayping does not use. */
const UNUSED_ANDROID_PERMISSIONS = [
  // Prebuild applies expo-brightness's plugin unasked. The app's own brightness needs no permission.
  'android.permission.WRITE_SETTINGS',
  'android.permission.CHANGE_NETWORK_STATE',
  'android.permission.CHANGE_WIFI_MULTICAST_STATE',
  'android.permission.READ_EXTERNAL_STORAGE',
  'android.permission.SYSTEM_ALERT_WINDOW',
  'android.permission.WRITE_EXTERNAL_STORAGE',
];

/** Lets a result record the name of its Wi-Fi network. A free Apple ID cannot sign it. */
const RELEASE_ENTITLEMENTS = { 'com.apple.developer.networking.wifi-info': true };

function assertReleaseVariables(environment: NodeJS.ProcessEnv): void {
  const missingNames = REQUIRED_RELEASE_VARIABLES.filter((name) => !environment[name]);
  if (missingNames.length > 0) {
    throw new Error(`A release build requires ${missingNames.join(', ')}. See .env.example.`);
  }
}

export default function createAppConfig(): ExpoConfig {
  const isReleaseBuild =
    process.env.NODE_ENV === 'production' ||
    ['preview', 'production'].includes(process.env.EAS_BUILD_PROFILE ?? '');
  if (isReleaseBuild) assertReleaseVariables(process.env);
  const androidGoogleMapsApiKey = process.env.GOOGLE_MAPS_ANDROID_API_KEY;
  const iosGoogleMapsApiKey = process.env.GOOGLE_MAPS_IOS_API_KEY;

  return {
    name: 'Wayping',
    slug: 'wayping',
    scheme: 'wayping',
    version: packageJson.version,
    platforms: ['ios', 'android'],
    icon: './assets/icon.png',
    // The navigator locks every screen except the drive to portrait.
    orientation: 'default',
    userInterfaceStyle: 'automatic',
    ios: {
      // Only one Apple team can sign an identifier.
      bundleIdentifier: process.env.IOS_BUNDLE_IDENTIFIER || APPLICATION_ID,
      config: { usesNonExemptEncryption: false },
      entitlements: isReleaseBuild ? RELEASE_ENTITLEMENTS : {},
      infoPlist: {
        NSLocalNetworkUsageDescription:
          'Wayping times how quickly your router answers, and runs speed tests against servers on your own network.',
      },
    },
    android: {
      package: APPLICATION_ID,
      adaptiveIcon: {
        backgroundColor: BRAND_BACKGROUND_COLOR,
        foregroundImage: './assets/adaptive-icon.png',
        monochromeImage: './assets/adaptive-icon.png',
      },
      blockedPermissions: UNUSED_ANDROID_PERMISSIONS,
    },
    plugins: [
      // Without the scene life cycle, an app built with Xcode 27 crashes at launch.
      ['expo-build-properties', { ios: { enableSceneSupport: true } }],
      [
        'expo-image-picker',
        {
          cameraPermission: 'Wayping uses the camera when you photograph a floor plan.',
          // Never prompted for. expo-image-picker links Photos, so App Store validation needs it.
          photosPermission: 'Wayping reads only the floor plan that you pick.',
          microphonePermission: false,
        },
      ],
      [
        'expo-location',
        {
          locationWhenInUsePermission:
            'Wayping uses your location to place results on the route while the app is open.',
          locationAlwaysPermission: false,
          locationAlwaysAndWhenInUsePermission: false,
          // Never prompted for. expo-location links CoreMotion, so App Store validation may need it.
          motionUsagePermission: 'Wayping does not read or store your motion activity.',
        },
      ],
      [
        'expo-splash-screen',
        {
          image: './assets/adaptive-icon.png',
          imageWidth: 280,
          backgroundColor: BRAND_BACKGROUND_COLOR,
        },
      ],
      ['react-native-maps', { androidGoogleMapsApiKey, iosGoogleMapsApiKey }],
    ],
    extra: {
      hasGoogleMapsApiKey: {
        android: Boolean(androidGoogleMapsApiKey),
        ios: Boolean(iosGoogleMapsApiKey),
      },
    },
  };
}

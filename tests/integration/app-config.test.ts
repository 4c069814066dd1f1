import { spawnSync } from 'node:child_process';

function runExpoConfig(type: string, environment: Record<string, string> = {}) {
  return spawnSync('npx', ['expo', 'config', '--type', type, '--json'], {
    encoding: 'utf8',
    env: {
      ...process.env,
      EXPO_NO_DOTENV: '1',
      EXPO_NO_TELEMETRY: '1',
      EXPO_OFFLINE: '1',
      ...environment,
    },
  });
}

describe('native configuration', () => {
  let infoPlist: Record<string, unknown>;
  let entitlements: Record<string, unknown>;
  let androidPermissions: { $: Record<string, string> }[];

  beforeAll(() => {
    const { modResults } = JSON.parse(runExpoConfig('introspect').stdout)._internal;
    infoPlist = modResults.ios.infoPlist;
    entitlements = modResults.ios.entitlements;
    androidPermissions = modResults.android.manifest.manifest['uses-permission'];
  });

  it('describes only the camera, photos, location in use, the local network and motion on iOS', () => {
    const descriptionKeys = Object.keys(infoPlist).filter((key) =>
      key.endsWith('UsageDescription'),
    );
    expect(descriptionKeys.sort()).toEqual([
      'NSCameraUsageDescription',
      'NSLocalNetworkUsageDescription',
      'NSLocationWhenInUseUsageDescription',
      'NSMotionUsageDescription',
      'NSPhotoLibraryUsageDescription',
    ]);
  });

  it("explains location access in the user's words", () => {
    expect(infoPlist.NSLocationWhenInUseUsageDescription).toContain('place results on the route');
  });

  it("explains local network access in the user's words", () => {
    expect(infoPlist.NSLocalNetworkUsageDescription).toContain('your router');
  });

  it('has no entitlement in a development build, so that a free Apple ID can sign it', () => {
    expect(entitlements).toEqual({});
  });

  it('takes the bundle identifier from IOS_BUNDLE_IDENTIFIER', () => {
    const { stdout } = runExpoConfig('public', { IOS_BUNDLE_IDENTIFIER: 'com.example.wayping' });
    expect(JSON.parse(stdout).ios.bundleIdentifier).toBe('com.example.wayping');
  });

  it('declares no background mode on iOS', () => {
    expect(infoPlist).not.toHaveProperty('UIBackgroundModes');
  });

  it('requests only foreground location, internet and vibration on Android', () => {
    const requestedNames = androidPermissions
      .filter((permission) => permission.$['tools:node'] !== 'remove')
      .map((permission) => permission.$['android:name']);
    expect(requestedNames.sort()).toEqual([
      'android.permission.ACCESS_COARSE_LOCATION',
      'android.permission.ACCESS_FINE_LOCATION',
      'android.permission.INTERNET',
      'android.permission.VIBRATE',
    ]);
  });
});

describe('a production build without its settings', () => {
  it('fails and names the missing variable', () => {
    const result = runExpoConfig('public', {
      EAS_BUILD_PROFILE: 'production',
      GOOGLE_MAPS_IOS_API_KEY: '',
    });
    expect(result).toMatchObject({
      status: 1,
      stderr: expect.stringContaining('GOOGLE_MAPS_IOS_API_KEY'),
    });
  });
});

/** Identifies the Firebase project. The values are public; the security rules guard the data. */
export type FirebaseSettings = { apiKey: string; projectId: string; appId: string };

function requireVariable(name: string, value: string | undefined): string {
  const trimmedValue = value?.trim() ?? '';
  if (trimmedValue === '') throw new Error(`Environment variable ${name} is not set`);
  return trimmedValue;
}

/** Expo inlines a variable only where it is written out as `process.env.NAME`. */
export function readFirebaseSettings(): FirebaseSettings {
  return {
    apiKey: requireVariable(
      'EXPO_PUBLIC_FIREBASE_API_KEY',
      process.env.EXPO_PUBLIC_FIREBASE_API_KEY,
    ),
    projectId: requireVariable(
      'EXPO_PUBLIC_FIREBASE_PROJECT_ID',
      process.env.EXPO_PUBLIC_FIREBASE_PROJECT_ID,
    ),
    appId: requireVariable('EXPO_PUBLIC_FIREBASE_APP_ID', process.env.EXPO_PUBLIC_FIREBASE_APP_ID),
  };
}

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

/** Where Firebase deploys a function that names no region. */
export const DEFAULT_FUNCTION_REGION = 'us-central1';

export type FunctionUrlResolver = (region: string, functionName: string) => string;

export function createFunctionUrlResolver(projectId: string): FunctionUrlResolver {
  return (region, functionName) =>
    `https://${region}-${projectId}.cloudfunctions.net/${functionName}`;
}

import { createFunctionUrlResolver, readFirebaseSettings } from './firebase-settings';

const VARIABLES = {
  EXPO_PUBLIC_FIREBASE_API_KEY: 'key',
  EXPO_PUBLIC_FIREBASE_PROJECT_ID: 'wayping',
  EXPO_PUBLIC_FIREBASE_APP_ID: '1:2:web:3',
};

describe('readFirebaseSettings', () => {
  beforeEach(() => {
    Object.assign(process.env, VARIABLES);
  });

  it('reads the settings from the environment', () => {
    expect(readFirebaseSettings()).toEqual({
      apiKey: 'key',
      projectId: 'wayping',
      appId: '1:2:web:3',
    });
  });

  it.each(Object.keys(VARIABLES))('names %s when it is blank', (name) => {
    Object.assign(process.env, { [name]: ' ' });
    expect(readFirebaseSettings).toThrow(`Environment variable ${name} is not set`);
  });
});

describe('createFunctionUrlResolver', () => {
  it('returns the URL of a function in a region', () => {
    expect(createFunctionUrlResolver('wayping')('europe-west1', 'probe')).toBe(
      'https://europe-west1-wayping.cloudfunctions.net/probe',
    );
  });
});

function requireSetting(name, value) {
  if (!value?.trim()) {
    throw new Error(`${name} is not set. Copy .env.example to .env, set each required value and rebuild.`);
  }

  return value.trim();
}

/** The bundler inlines a variable only where it is written in full as process.env.EXPO_PUBLIC_NAME. */
export const readBuildSettings = () => ({
  firebaseConfig: {
    apiKey: requireSetting('EXPO_PUBLIC_FIREBASE_API_KEY', process.env.EXPO_PUBLIC_FIREBASE_API_KEY),
    appId: requireSetting('EXPO_PUBLIC_FIREBASE_APP_ID', process.env.EXPO_PUBLIC_FIREBASE_APP_ID),
    projectId: requireSetting('EXPO_PUBLIC_FIREBASE_PROJECT_ID', process.env.EXPO_PUBLIC_FIREBASE_PROJECT_ID),
  },
  functionsRegion: requireSetting('EXPO_PUBLIC_FUNCTIONS_REGION', process.env.EXPO_PUBLIC_FUNCTIONS_REGION),
  sentryDsn: process.env.EXPO_PUBLIC_SENTRY_DSN?.trim(),
});

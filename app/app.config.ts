import type { ConfigContext, ExpoConfig } from 'expo/config';

/** Adds to app.json what depends on the build's settings. */
export default function configure({ config }: ConfigContext): Partial<ExpoConfig> {
  const { EAS_BUILD, EAS_BUILD_PROFILE, EXPO_PUBLIC_API_URL, SENTRY_ORG, SENTRY_PROJECT } =
    process.env;
  // Such a build would install, and then never reach a server.
  if (EAS_BUILD && !EXPO_PUBLIC_API_URL?.startsWith('https://')) {
    throw new Error(
      `Set EXPO_PUBLIC_API_URL to the server's https address in the "${EAS_BUILD_PROFILE}" profile of eas.json.`,
    );
  }
  if (!SENTRY_ORG || !SENTRY_PROJECT) return config;
  // This plugin uploads source maps, and fails a build that has nowhere to send them.
  const upload = { organization: SENTRY_ORG, project: SENTRY_PROJECT };
  return { ...config, plugins: [...(config.plugins ?? []), ['@sentry/react-native/expo', upload]] };
}

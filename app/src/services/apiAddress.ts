import Constants from 'expo-constants';

const DEVELOPMENT_PORT = 3000;
const developmentHost = Constants.expoConfig?.hostUri?.replace(/:\d+$/, '') ?? 'localhost';

/** In development, the server is taken to run on the computer that serves the bundle. */
export const serverOrigin: string = (
  process.env.EXPO_PUBLIC_API_URL || `http://${developmentHost}:${DEVELOPMENT_PORT}`
).replace(/\/+$/, '');

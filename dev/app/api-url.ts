import Constants from 'expo-constants';
import { Platform } from 'react-native';

/** The API runs on the computer that serves this bundle, so a phone finds it with no setting. */
export function devApiUrl(): string {
  const host = Platform.OS === 'web' ? location.host : Constants.expoConfig?.hostUri;
  return `http://${host?.split(':')[0]}:${process.env.EXPO_PUBLIC_DEV_API_PORT}`;
}

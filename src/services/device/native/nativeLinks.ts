import * as Linking from 'expo-linking';
import { Platform } from 'react-native';
import { encodeDestination, type Links } from '../links';

export const nativeLinks: Links = {
  async openUrl(url) {
    try {
      await Linking.openURL(url);
    } catch (error) {
      // iOS asks before it calls, and reports Cancel with the same error as a missing app.
      const isCanceledCall =
        Platform.OS === 'ios' && url.startsWith('tel:') && (await Linking.canOpenURL(url));
      if (!isCanceledCall) {
        throw error;
      }
    }
  },
  async openDirections(destination) {
    const query = encodeDestination(destination);
    await Linking.openURL(
      Platform.OS === 'ios'
        ? `https://maps.apple.com/?daddr=${query}&dirflg=d`
        : `geo:0,0?q=${query}`,
    );
  },
  openSystemSettings: () => Linking.openSettings(),
};

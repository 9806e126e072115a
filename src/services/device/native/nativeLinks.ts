import * as Linking from 'expo-linking';
import { Platform } from 'react-native';
import { encodeDestination, type Links } from '../links';

export const nativeLinks: Links = {
  async openUrl(url) {
    await Linking.openURL(url);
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

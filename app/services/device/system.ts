import { keysToDial } from '@pencilled/core/contacts';
import { setStringAsync } from 'expo-clipboard';
import Constants from 'expo-constants';
import { impactAsync, ImpactFeedbackStyle } from 'expo-haptics';
import { ActivityAction, startActivityAsync } from 'expo-intent-launcher';
import * as Linking from 'expo-linking';
import { AccessibilityInfo, Platform, Share, type View } from 'react-native';

export interface System {
  tapHaptic(): Promise<void>;
  copy(text: string): Promise<void>;
  shareText(text: string): Promise<void>;
  /** Rejects on a device that cannot make calls. */
  dial(phoneNumber: string): Promise<void>;
  /** Opens Pencilled's page in the system's settings. */
  openSettings(): Promise<void>;
  moveScreenReaderTo(view: View): void;
}

export const system: System = {
  tapHaptic: () => impactAsync(ImpactFeedbackStyle.Light),
  async copy(text) {
    await setStringAsync(text);
  },
  async shareText(message) {
    await Share.share({ message });
  },
  async dial(phoneNumber) {
    await Linking.openURL(`tel:${keysToDial(phoneNumber)}`);
  },
  async openSettings() {
    if (Platform.OS !== 'android') return Linking.openSettings();
    await startActivityAsync(ActivityAction.APPLICATION_DETAILS_SETTINGS, {
      data: `package:${Constants.expoConfig?.android?.package}`,
    });
  },
  moveScreenReaderTo: (view) => AccessibilityInfo.sendAccessibilityEvent(view, 'focus'),
};

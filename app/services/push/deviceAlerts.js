import AsyncStorage from '@react-native-async-storage/async-storage';
import * as Notifications from 'expo-notifications';
import { LogBox } from 'react-native';

const CHANNEL = 'activity';
// Android reports "denied" before it has ever asked, so the app keeps its own note.
const ASKED = 'askedToAlert';

// In Expo Go the library warns that remote push is missing, which this app does not use.
LogBox.ignoreLogs([/expo-notifications.*Expo Go/]);

/** The system's own alerts, raised by the app itself while it runs behind another. */
export const deviceAlerts = {
  async askOnce() {
    // Android shows its question only to an app that has a channel. iOS ignores this call.
    await Notifications.setNotificationChannelAsync(CHANNEL, {
      name: 'Invitations, offers and messages',
      importance: Notifications.AndroidImportance.HIGH,
    });
    if (await AsyncStorage.getItem(ASKED)) return;
    await Notifications.requestPermissionsAsync();
    await AsyncStorage.setItem(ASKED, 'yes');
  },

  /** A newer alert about the same subject replaces the older one. */
  async show({ userId, type, refId, title, body }) {
    const { granted } = await Notifications.getPermissionsAsync();
    if (!granted) return;
    await Notifications.scheduleNotificationAsync({
      identifier: refId,
      content: { title, body, data: { userId, type, refId } },
      trigger: { channelId: CHANNEL },
    });
  },

  /** Calls `handler` with each tapped alert, starting with the one that launched the app. */
  onTap(handler) {
    function tapped(response) {
      Notifications.clearLastNotificationResponse();
      handler(response.notification.request.content.data);
    }
    const launcher = Notifications.getLastNotificationResponse();
    if (launcher) tapped(launcher);
    const subscription = Notifications.addNotificationResponseReceivedListener(tapped);
    return () => subscription.remove();
  },

  dismiss: (refId) => Notifications.dismissNotificationAsync(refId),
  clear: () => Notifications.dismissAllNotificationsAsync(),
};

import AsyncStorage from '@react-native-async-storage/async-storage';
import { screen, waitFor } from '@testing-library/react-native';
import * as Notifications from 'expo-notifications';
import { AppState } from 'react-native';
import * as PushService from '../services/push/PushService';
import { say } from './support/busyMarket';
import { inviteToNewJob } from './support/invitations';
import { launch, sees, signUp, tap } from './support/phone';
import { createPushStandIn } from './support/pushStandIn';

const PENDING = 'Accept to write a proposal, or reject it.';

let client;
let freelancer;
let sendInvitation;

beforeEach(async () => {
  jest.clearAllMocks();
  Notifications.getPermissionsAsync.mockResolvedValue({ granted: true });
  client = await signUp('client', 'Daniel Reed');
  freelancer = await signUp('freelancer', 'Ama Owusu');
  sendInvitation = () => inviteToNewJob(client, freelancer);
});

const appGoes = (state) =>
  AppState.addEventListener.mock.calls
    .filter(([event]) => event === 'change')
    .forEach(([, listener]) => listener(state));

const tapOn = (content) => ({ notification: { request: { content } } });
const alertAbout = ({ id }, userId) => tapOn({ data: { userId, type: 'invitation', refId: id } });

function alertsShown() {
  const dismissed = Notifications.dismissNotificationAsync.mock.calls.flat();
  return Notifications.scheduleNotificationAsync.mock.calls
    .map(([{ identifier }]) => identifier)
    .filter((identifier) => !dismissed.includes(identifier));
}

/** Launches the app, and waits until the PushService has registered and caught up. */
async function launchRegistered() {
  const app = await launch(freelancer);
  await waitFor(async () => expect((await freelancer.http.get('/me')).pushToken).toBe('local'));
  await waitFor(async () => expect((await AsyncStorage.getAllKeys()).join()).toContain('push/'));
  return app;
}

test('permission is asked after the first sign-in, and not again', async () => {
  await (await launch()).unmount();
  expect(Notifications.requestPermissionsAsync).not.toHaveBeenCalled();

  await (await launchRegistered()).unmount();
  await launch(freelancer);
  await waitFor(() => expect(Notifications.setNotificationChannelAsync).toHaveBeenCalledTimes(2));
  await screen.findAllByRole('tab');
  expect(Notifications.requestPermissionsAsync).toHaveBeenCalledTimes(1);
});

test('behind another app, news is a system alert, which opens its subject', async () => {
  await launchRegistered();
  appGoes('background');
  await sendInvitation();
  await waitFor(() => expect(Notifications.scheduleNotificationAsync).toHaveBeenCalledTimes(1));
  const [[{ content }]] = Notifications.scheduleNotificationAsync.mock.calls;
  expect(content).toMatchObject({
    title: 'Daniel Reed invited you to a job',
    body: 'Logo redesign · $300',
  });

  appGoes('active');
  Notifications.addNotificationResponseReceivedListener.mock.lastCall[0](tapOn(content));
  await sees(PENDING);
});

test("an alert leaves the phone's screen once its news is read in the app", async () => {
  await launchRegistered();
  appGoes('background');
  await sendInvitation();
  const { id: conversationId } = await client.http.post('/conversations', {
    userId: freelancer.id,
  });
  await say(client, { conversationId, body: 'Are you free in May?' });
  await waitFor(() => expect(Notifications.scheduleNotificationAsync).toHaveBeenCalledTimes(2));

  appGoes('active');
  await tap(/^Notifications/);
  await tap(/^Unread\. Daniel Reed invited you/);
  await waitFor(() => expect(alertsShown()).toEqual([conversationId]));
  await tap('Back');
  await tap(/^Unread\..*message/);
  await sees('Are you free in May?');
  await waitFor(() => expect(alertsShown()).toEqual([]));
});

test('every alert goes once the last notification is read', async () => {
  await launchRegistered();
  await sendInvitation();
  await tap(/^Notifications/);
  expect(Notifications.dismissAllNotificationsAsync).not.toHaveBeenCalled();
  await tap(/^Unread\. Daniel Reed invited you/);
  await waitFor(() => expect(Notifications.dismissAllNotificationsAsync).toHaveBeenCalled());
});

test('an alert that launches the app opens its subject, for its owner only', async () => {
  const invitation = await sendInvitation();
  Notifications.getLastNotificationResponse.mockReturnValueOnce(alertAbout(invitation, 'another'));
  const app = await launch(freelancer);
  await sees('Invitations');
  expect(Notifications.clearLastNotificationResponse).toHaveBeenCalledTimes(1);
  expect(screen.queryByText(PENDING)).toBeNull();
  await app.unmount();

  Notifications.getLastNotificationResponse.mockReturnValueOnce(
    alertAbout(invitation, freelancer.id),
  );
  await launch(freelancer);
  await sees(PENDING);
});

test('with permission denied, the list still works', async () => {
  Notifications.requestPermissionsAsync.mockResolvedValueOnce({ granted: false });
  Notifications.getPermissionsAsync.mockResolvedValue({ granted: false });
  await launchRegistered();
  appGoes('background');
  await sendInvitation();
  await waitFor(() => expect(Notifications.getPermissionsAsync).toHaveBeenCalled());

  appGoes('active');
  await tap('Notifications, 1 unread');
  await tap(/^Unread\. Daniel Reed invited you/);
  await sees(PENDING);
  expect(Notifications.scheduleNotificationAsync).not.toHaveBeenCalled();
});

test("the end of a session takes its alerts off the phone's screen", async () => {
  await launchRegistered();
  await freelancer.http.post('/auth/sign-out');
  await waitFor(() => expect(Notifications.dismissAllNotificationsAsync).toHaveBeenCalled());
});

test('any PushService can raise the banner', async () => {
  const push = createPushStandIn();
  const swap = jest.spyOn(PushService, 'createPushService').mockReturnValue(push);
  const { id } = await sendInvitation();
  await launch(freelancer);
  await waitFor(() => expect(push.register).toHaveBeenCalled());
  swap.mockRestore();

  push.emit({ type: 'invitation', refId: id, title: 'From the stand-in', body: 'Tap me' });
  await tap(/From the stand-in/);
  await sees(PENDING);
});

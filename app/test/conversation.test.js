import { randomUUID } from 'node:crypto';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import * as Clipboard from 'expo-clipboard';
import { AccessibilityInfo, Linking } from 'react-native';
import { createSocket } from '../api/socket';
import { serverUrl } from '../services/serverUrl';
import { launch, sees, signUp, tap, type } from './support/phone';

jest.mock('expo-clipboard', () => ({ setStringAsync: jest.fn(async () => true) }));

/** The freelancer's phone, in a conversation that the client began with `first`. */
async function openConversation(first) {
  const client = await signUp('client', 'Daniel Reed');
  const freelancer = await signUp('freelancer', 'Ama Owusu');
  const { id } = await client.http.post('/conversations', { userId: freelancer.id });

  async function clientSays(body) {
    const socket = createSocket({ baseUrl: serverUrl, getToken: () => client.token }).connect();
    await socket.emitWithAck('message:send', { id: randomUUID(), conversationId: id, body });
    socket.disconnect();
  }

  await clientSays(first);
  await launch(freelancer);
  await tap('Messages, 1 waiting', 'tab');
  await tap(/Daniel Reed/);
  await screen.findByTestId('bubble');
  return { clientSays, asClient: (path = '') => client.http.get(`/conversations/${id}${path}`) };
}

test('a message is read, answered by a long press, and the next one is announced', async () => {
  const { clientSays, asClient } = await openConversation('Which typeface?');
  await sees('Unread messages');
  await waitFor(async () => expect((await asClient()).peerReadSeq).toBe(1));

  await fireEvent(screen.getByTestId('bubble'), 'longPress');
  await tap(/Reply$/);
  await sees('Replying to Daniel Reed');
  await type('Message', 'Inter');
  await tap('Send');
  await sees('Sent');
  expect(screen.getByLabelText('Message')).toHaveDisplayValue('');
  const { items } = await asClient('/messages');
  expect(items[1]).toMatchObject({ body: 'Inter', replyTo: { excerpt: 'Which typeface?' } });

  await clientSays('Good choice');
  await sees('Good choice');
  expect(AccessibilityInfo.announceForAccessibilityWithOptions).toHaveBeenCalledWith(
    'Daniel Reed: Good choice',
    { queue: true },
  );
});

test("a link opens in the phone's browser, and Copy takes the whole text", async () => {
  const text = 'See https://example.com/brief, then call tel:555';
  await openConversation(text);
  Linking.openURL.mockResolvedValue(true);
  await fireEvent.press(screen.getByRole('link'));
  expect(Linking.openURL).toHaveBeenCalledWith('https://example.com/brief');

  await tap(/^Options for message/);
  await tap(/Copy$/);
  await sees(/Copied/);
  expect(Clipboard.setStringAsync).toHaveBeenCalledWith(text);
});

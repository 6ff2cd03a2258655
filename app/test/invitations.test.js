import { fireEvent, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { inviteToNewJob } from './support/invitations';
import { launch, sees, signUp, tap, type } from './support/phone';

async function openInvitation() {
  const client = await signUp('client', 'Daniel Reed');
  const freelancer = await signUp('freelancer', 'Ama Owusu');
  const { id } = await inviteToNewJob(client, freelancer);
  await launch(freelancer);
  await tap(/14 days left/);
  return { asClientSeesIt: () => client.http.get(`/invitations/${id}`) };
}

test('accepting leads through the proposal form to the Proposals tab', async () => {
  const { asClientSeesIt } = await openInvitation();
  await tap('Accept');
  expect(await screen.findByLabelText('Your bid')).toHaveDisplayValue('300');
  await type('Cover letter', 'I have redrawn marks for three roasters, and can start on Monday.');
  await tap('Send proposal');
  await sees('Submitted');
  expect((await asClientSeesIt()).proposalId).not.toBeNull();
});

test("a day picked just after midnight in the phone's picker is the day that the client reads", async () => {
  const { asClientSeesIt } = await openInvitation();
  await tap('Reject');
  await tap('No time right now', 'radio');
  await tap(/Pick a date/);
  await fireEvent(
    await screen.findByTestId('datePicker'),
    'valueChange',
    {},
    new Date(2099, 2, 15, 0, 15),
  );
  if (Platform.OS === 'ios') await tap('Done');
  await tap('Reject invitation');
  await sees('You rejected this invitation');
  expect((await asClientSeesIt()).availableFrom).toBe('2099-03-15');
});

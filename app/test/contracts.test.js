import { fireEvent, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { inviteToNewJob } from './support/invitations';
import { launch, sees, signUp, tap, type } from './support/phone';

test("a milestone takes its due date from the phone's picker, and is then funded", async () => {
  const client = await signUp('client', 'Daniel Reed');
  const freelancer = await signUp('freelancer', 'Ama Owusu');
  const { jobId } = await inviteToNewJob(client, freelancer);
  const offer = await client.http.post('/offers', {
    jobId,
    freelancerId: freelancer.id,
    totalAmount: '300',
    milestones: [{ title: 'Logo files', amount: '300' }],
  });
  await freelancer.http.post(`/offers/${offer.id}/accept`);

  await launch(client);
  await tap(/^Contracts/, 'tab');
  await tap(/0 of 1 released/);
  await tap('Edit');
  await type('Amount', '250,50');
  await tap(/Pick a date/);
  const justAfterMidnight = new Date(2099, 2, 15, 0, 15);
  await fireEvent(await screen.findByTestId('datePicker'), 'valueChange', {}, justAfterMidnight);
  if (Platform.OS === 'ios') await tap('Done');
  await tap('Save milestone');
  await sees('Due 15 March 2099');

  await tap('Fund');
  await tap('Insufficient funds', 'radio');
  await tap('Pay $250.50');
  await sees('The card has insufficient funds.');
  await tap('Approved', 'radio');
  await tap('Pay $250.50');
  await sees('Funded');
  expect(await freelancer.http.get(`/milestones/${offer.milestones[0].id}`)).toMatchObject({
    status: 'funded',
    dueDate: '2099-03-15',
  });
});

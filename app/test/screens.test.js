import { act, screen, userEvent, waitFor } from '@testing-library/react-native';
import {
  AccessibilityInfo,
  BackHandler,
  DeviceEventEmitter,
  Linking,
  Platform,
} from 'react-native';
import { SIGN_IN_SCREENS, STACKS, TABS } from '../navigation/screens';
import { busyMarket } from './support/busyMarket';
import { inviteToNewJob } from './support/invitations';
import { launch, PASSWORD, sees, tap, type } from './support/phone';

const PENDING = 'Accept to write a proposal, or reject it.';

/** For each screen's path: its parameters, and words that it shows once its content has come. */
function visits({ freelancer, invitation, rejected, proposal, offer, contract, conversation }) {
  const { jobId } = invitation;
  const pair = { jobId, freelancerId: freelancer.id };
  return {
    jobs: [{}, /^A fresh mark/],
    'my-jobs': [{}, '1 proposal'],
    proposals: [{}, '$280'],
    messages: [{}, /Will do/],
    contracts: [{}, '0 of 1 released'],
    profile: [{}, /@example\.com$/],
    'jobs/:id': [{ id: jobId }, 'Description'],
    'invitations/:id': [invitation, 'Time left'],
    'proposals/:id': [proposal, 'Quote.pdf'],
    'offers/:id': [offer, 'First sketches'],
    'contracts/:id': [contract, 'End contract'],
    'milestones/:id': [contract.milestones[0], 'End contract'],
    'messages/:id': [conversation, 'Brief.pdf'],
    'messages/:id/files': [conversation, 'Documents'],
    notifications: [{}, 'Mark all read'],
    'profile/edit': [{}, 'Save profile'],
    'profile/alerts': [{}, 'New messages and files'],
    'profile/password': [{}, 'Current password'],
    'profile/blocked': [{}, /Kofi Mensah|Priya Nair/],
    'profile/delete': [{}, 'What others keep'],
    'jobs/:jobId/propose': [{ jobId }, 'Cover letter'],
    invitations: [{}, 'Rejected'],
    'post-job': [{}, 'Single hire'],
    'jobs/:id/edit': [{ id: jobId }, 'Save changes'],
    'jobs/:jobId/proposals': [proposal, /^I have redrawn/],
    'jobs/:jobId/freelancers': [{ jobId }, 'Brand designer'],
    'freelancers/:id': [freelancer, 'Ten years of marks and labels.'],
    'freelancers/:freelancerId/invite': [pair, 'Send invitation'],
    'jobs/:jobId/invited': [rejected, 'Invite again at $450'],
    'jobs/:jobId/offer/:freelancerId': [pair, 'Adds up'],
  };
}

const linkTo = (path) => `clientwork://app/${path}`;

function follow(path) {
  const [, listener] = Linking.addEventListener.mock.calls.at(-1);
  return act(() => listener({ url: linkTo(path) }));
}

const pressBack = () => act(() => DeviceEventEmitter.emit('hardwareBackPress'));
const hidden = (text) => waitFor(() => expect(screen.queryByText(text)).toBeNull());
const hosts = (name) => screen.root.queryAll(({ type }) => type === name);

/** Whatever takes a tap or text has a role and a name, and no such thing hides inside another. */
function expectReachable() {
  const isStop = ({ props }) => props.accessible && (props.onClick || props.onChangeText);
  for (const control of screen.root.queryAll(isStop)) {
    if (control.props.accessibilityElementsHidden) continue;
    if (!control.props.onChangeText) expect(control.props.role).toBeDefined();
    expect(control.queryAll(isStop)).toEqual([]);
  }
  for (const control of screen.queryAllByRole(/^(button|tab|radio|checkbox|switch)$/))
    expect(control).toHaveAccessibleName();
}

let market;
let complaints;

beforeAll(async () => {
  market = await busyMarket();
});

beforeEach(() => {
  Linking.getInitialURL.mockResolvedValue(null);
  complaints = ['error', 'warn'].map((level) => jest.spyOn(console, level));
});

afterEach(() => {
  const said = complaints.flatMap(({ mock }) => mock.calls);
  complaints.forEach((spy) => spy.mockRestore());
  expect(said).toEqual([]);
});

test('the sign-in screens render', async () => {
  await launch();
  await sees('Welcome back');
  for (const { path } of SIGN_IN_SCREENS) {
    await follow(path);
    await screen.findByLabelText('Password');
    expectReachable();
  }
  await sees('Create your account');
});

test.each(['freelancer', 'client'])(
  "each of a %s's screens shows its content",
  async (role) => {
    await launch(market[role]);
    await screen.findAllByRole('tab');
    for (const { path } of [...TABS[role], ...STACKS[role]]) {
      const [params, words] = visits(market)[path];
      await follow(path.replace(/:(\w+)/g, (_, name) => params[name]));
      await sees(words);
      expectReachable();
      if (screen.queryByRole('button', { name: 'Back' })) await tap('Back');
      await screen.findAllByRole('tab');
    }
  },
  300_000,
);

test('a link that launches the app opens its screen over the tabs', async () => {
  Linking.getInitialURL.mockResolvedValue(linkTo(`invitations/${market.invitation.id}`));
  await launch(market.freelancer);
  await sees(PENDING);
  await tap('Back');
  await sees('Find your next job');
});

test('a link waits for sign-in, and does not open again for the next person', async () => {
  async function signIn({ email }) {
    await type('Email', email);
    await type('Password', PASSWORD);
    await tap('Sign in');
  }
  Linking.getInitialURL.mockResolvedValue(linkTo(`invitations/${market.invitation.id}`));
  await launch();
  await signIn(market.freelancer);
  await sees(PENDING);

  await follow('profile');
  // Its handler waits for the dialog's answer, and `tap` would wait for the handler.
  await userEvent.press(await screen.findByRole('button', { name: /Sign out/ }));
  await tap('Sign out');
  await signIn(market.client);
  await sees('Hello, Daniel Reed');
  expect(screen.queryByRole('button', { name: 'Back' })).toBeNull();
});

test('going to a screen that is already open returns to it, and never reorders the stack', async () => {
  await launch(market.freelancer);
  await screen.findAllByRole('tab');
  await follow(`invitations/${market.invitation.id}`);
  await sees(PENDING);
  const depth = hosts('RNSScreen').length;
  expect(depth).toBeGreaterThan(1);
  await tap('Ask a question');
  await tap(/Invitation pending/);
  await sees(PENDING);
  expect(hosts('RNSScreen')).toHaveLength(depth);
});

test("a screen reader hears a field's error, and a change in where things stand", async () => {
  const hears = (words) =>
    waitFor(() =>
      expect(AccessibilityInfo.announceForAccessibilityWithOptions).toHaveBeenCalledWith(words, {
        queue: true,
      }),
    );
  const { id, jobId } = await inviteToNewJob(market.client, market.freelancer);
  Linking.getInitialURL.mockResolvedValue(linkTo(`jobs/${jobId}/propose`));
  await launch(market.freelancer);
  await tap('Send proposal');
  await hears('The cover letter is required.');

  await follow(`invitations/${id}`);
  await sees(PENDING);
  await market.client.http.post(`/invitations/${id}/withdraw`);
  await hears('Daniel Reed withdrew this invitation');
});

if (Platform.OS === 'android') {
  test('Back closes a sheet, then its screen, then returns to the first tab, then leaves', async () => {
    const exit = jest.spyOn(BackHandler, 'exitApp').mockImplementation(() => {});
    await launch(market.freelancer);
    await tap(/Contracts/, 'tab');
    await follow(`invitations/${market.invitation.id}`);
    await tap('Reject');
    await sees('Reject this invitation?');
    // While a modal is open, Android gives Back to it alone.
    await act(() => hosts('Modal')[0].props.onRequestClose());
    await hidden('Reject this invitation?');
    await sees(PENDING);

    await pressBack();
    await sees('0 of 1 released');
    await pressBack();
    await sees('Find your next job');
    expect(exit).not.toHaveBeenCalled();
    await pressBack();
    expect(exit).toHaveBeenCalledTimes(1);
  });

  test('Back asks before it loses what was typed', async () => {
    await launch(market.client);
    await tap('Post a job');
    await type('Title', 'Menu for a café');
    await pressBack();
    await tap('Keep editing');
    await hidden('Discard your changes?');
    expect(screen.getByLabelText('Title')).toHaveDisplayValue('Menu for a café');

    await pressBack();
    await tap('Discard');
    await sees('Hello, Daniel Reed');
  });
}

import { ROUTES } from '../constants/routes';
import { SignInScreen } from '../screens/auth/SignInScreen';
import { SignUpScreen } from '../screens/auth/SignUpScreen';
import { EditJobScreen } from '../screens/client/EditJobScreen';
import { FindFreelancersScreen } from '../screens/client/FindFreelancersScreen';
import { FreelancerProfileScreen } from '../screens/client/FreelancerProfileScreen';
import { InviteScreen } from '../screens/client/InviteScreen';
import { InvitedScreen } from '../screens/client/InvitedScreen';
import { JobProposalsScreen } from '../screens/client/JobProposalsScreen';
import { MyJobsScreen } from '../screens/client/MyJobsScreen';
import { PostJobScreen } from '../screens/client/PostJobScreen';
import { SendOfferScreen } from '../screens/client/SendOfferScreen';
import { BlockedPeopleScreen } from '../screens/common/BlockedPeopleScreen';
import { ContractDetailScreen } from '../screens/common/ContractDetailScreen';
import { ContractsScreen } from '../screens/common/ContractsScreen';
import { peerHeader } from '../screens/common/conversation/peerHeader';
import { ConversationScreen } from '../screens/common/ConversationScreen';
import { ConversationFilesScreen } from '../screens/common/ConversationFilesScreen';
import { DeleteAccountScreen } from '../screens/common/DeleteAccountScreen';
import { EditProfileScreen } from '../screens/common/EditProfileScreen';
import { InvitationDetailScreen } from '../screens/common/InvitationDetailScreen';
import { JobDetailScreen } from '../screens/common/JobDetailScreen';
import { MessagesScreen } from '../screens/common/MessagesScreen';
import { MilestoneScreen } from '../screens/common/MilestoneScreen';
import { MyProfileScreen } from '../screens/common/MyProfileScreen';
import { NotificationSettingsScreen } from '../screens/common/NotificationSettingsScreen';
import { notificationsHeader, NotificationsScreen } from '../screens/common/NotificationsScreen';
import { OfferDetailScreen } from '../screens/common/OfferDetailScreen';
import { PasswordScreen } from '../screens/common/PasswordScreen';
import { ProposalDetailScreen } from '../screens/common/ProposalDetailScreen';
import { JobsScreen } from '../screens/freelancer/JobsScreen';
import { PastInvitationsScreen } from '../screens/freelancer/PastInvitationsScreen';
import { ProposalFormScreen } from '../screens/freelancer/ProposalFormScreen';
import { ProposalsScreen } from '../screens/freelancer/ProposalsScreen';

const screen = (name, component, title, path, icon) => ({ name, component, title, path, icon });

export const SIGN_IN_SCREENS = [
  screen(ROUTES.signIn, SignInScreen, 'Sign in', 'sign-in'),
  screen(ROUTES.signUp, SignUpScreen, 'Sign up', 'sign-up'),
];

const SHARED_TABS = [
  screen(ROUTES.messages, MessagesScreen, 'Messages', 'messages', 'chatbubble'),
  screen(ROUTES.contracts, ContractsScreen, 'Contracts', 'contracts', 'ribbon'),
  screen(ROUTES.profile, MyProfileScreen, 'Profile', 'profile', 'person'),
];

const FREELANCER_TABS = [
  screen(ROUTES.jobs, JobsScreen, 'Jobs', 'jobs', 'compass'),
  screen(ROUTES.proposals, ProposalsScreen, 'Proposals', 'proposals', 'document-text'),
];

const CLIENT_TABS = [screen(ROUTES.myJobs, MyJobsScreen, 'My Jobs', 'my-jobs', 'briefcase')];

const SHARED_SCREENS = [
  screen(ROUTES.job, JobDetailScreen, 'Job', 'jobs/:id'),
  screen(ROUTES.invitation, InvitationDetailScreen, 'Invitation', 'invitations/:id'),
  screen(ROUTES.proposal, ProposalDetailScreen, 'Proposal', 'proposals/:id'),
  screen(ROUTES.offer, OfferDetailScreen, 'Offer', 'offers/:id'),
  screen(ROUTES.contract, ContractDetailScreen, 'Contract', 'contracts/:id'),
  screen(ROUTES.milestone, MilestoneScreen, 'Contract', 'milestones/:id'),
  screen(ROUTES.conversation, ConversationScreen, 'Conversation', 'messages/:id'),
  screen(ROUTES.conversationFiles, ConversationFilesScreen, 'Files', 'messages/:id/files'),
  screen(ROUTES.notifications, NotificationsScreen, 'Notifications', 'notifications'),
  screen(ROUTES.editProfile, EditProfileScreen, 'Edit Profile', 'profile/edit'),
  screen(ROUTES.notificationSettings, NotificationSettingsScreen, 'Alerts', 'profile/alerts'),
  screen(ROUTES.password, PasswordScreen, 'Password', 'profile/password'),
  screen(ROUTES.blockedPeople, BlockedPeopleScreen, 'Blocked People', 'profile/blocked'),
  screen(ROUTES.deleteAccount, DeleteAccountScreen, 'Delete Account', 'profile/delete'),
];

const FREELANCER_SCREENS = [
  screen(ROUTES.proposalForm, ProposalFormScreen, 'Your Proposal', 'jobs/:jobId/propose'),
  screen(ROUTES.pastInvitations, PastInvitationsScreen, 'Past Invitations', 'invitations'),
];

const CLIENT_SCREENS = [
  screen(ROUTES.postJob, PostJobScreen, 'Post a Job', 'post-job'),
  screen(ROUTES.editJob, EditJobScreen, 'Edit Job', 'jobs/:id/edit'),
  screen(ROUTES.jobProposals, JobProposalsScreen, 'Proposals', 'jobs/:jobId/proposals'),
  screen(
    ROUTES.findFreelancers,
    FindFreelancersScreen,
    'Invite Freelancers',
    'jobs/:jobId/freelancers',
  ),
  screen(ROUTES.freelancer, FreelancerProfileScreen, 'Freelancer', 'freelancers/:id'),
  screen(ROUTES.invite, InviteScreen, 'Invite to Job', 'freelancers/:freelancerId/invite'),
  screen(ROUTES.invited, InvitedScreen, 'Invited', 'jobs/:jobId/invited'),
  screen(ROUTES.sendOffer, SendOfferScreen, 'Send Offer', 'jobs/:jobId/offer/:freelancerId'),
];

/** Options for the headers that are more than a title. A header shows before its screen could set it. */
export const HEADERS = {
  [ROUTES.conversation]: peerHeader,
  [ROUTES.notifications]: notificationsHeader,
};

export const TABS = {
  freelancer: [...FREELANCER_TABS, ...SHARED_TABS],
  client: [...CLIENT_TABS, ...SHARED_TABS],
};

/** What is pushed over each role's tabs. */
export const STACKS = {
  freelancer: [...FREELANCER_SCREENS, ...SHARED_SCREENS],
  client: [...CLIENT_SCREENS, ...SHARED_SCREENS],
};

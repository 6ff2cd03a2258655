export const ROUTES = {
  signIn: 'SignIn',
  signUp: 'SignUp',

  tabs: 'Tabs',
  jobs: 'Jobs',
  myJobs: 'MyJobs',
  proposals: 'Proposals',
  messages: 'Messages',
  contracts: 'Contracts',
  profile: 'Profile',

  // A notification's subject is opened by its name here, with `{ id }`.
  job: 'Job',
  invitation: 'Invitation',
  proposal: 'Proposal',
  offer: 'Offer',
  contract: 'Contract',
  milestone: 'Milestone',
  conversation: 'Conversation',

  conversationFiles: 'ConversationFiles',
  notifications: 'Notifications',
  editProfile: 'EditProfile',
  notificationSettings: 'NotificationSettings',
  password: 'Password',
  blockedPeople: 'BlockedPeople',
  deleteAccount: 'DeleteAccount',

  proposalForm: 'ProposalForm',
  pastInvitations: 'PastInvitations',

  postJob: 'PostJob',
  editJob: 'EditJob',
  jobProposals: 'JobProposals',
  findFreelancers: 'FindFreelancers',
  freelancer: 'Freelancer',
  invite: 'Invite',
  invited: 'Invited',
  sendOffer: 'SendOffer',
};

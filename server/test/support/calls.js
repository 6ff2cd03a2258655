// A valid call of every route and event in a world from world.js, and who may make it.
import { randomUUID } from 'node:crypto';
import { PASSWORD } from './person.js';
import { COVER_LETTER, fileForm, JOB } from './samples.js';
import { PRIVATE } from './world.js';

const PARTIES = ['client', 'freelancer'];
const CLIENTS = ['client', 'otherClient'];
const FREELANCERS = ['freelancer', 'otherFreelancer'];
const MEMBERS = [...CLIENTS, ...FREELANCERS];
export const EVERYONE = ['nobody', ...MEMBERS];

/** `id` names the record in the path. `body` may be a function of the world and the caller. */
const call = (allowed, id, body) => ({ allowed, id, body });

const MILESTONE = { title: 'One more', amount: '50' };

export const ROUTE_CALLS = {
  'GET /health': call(EVERYONE),
  'POST /auth/sign-up': call(EVERYONE, null, () => ({
    email: `${randomUUID()}@example.com`,
    password: PASSWORD,
    role: 'client',
    displayName: 'New',
  })),
  'POST /auth/sign-in': call(EVERYONE, null, (world, me) => ({
    email: me.email ?? world.spare.email,
    password: PASSWORD,
  })),
  'POST /auth/refresh': call(MEMBERS),
  'POST /auth/sign-out': call(MEMBERS),
  'GET /me': call(MEMBERS),
  'PATCH /me': call(MEMBERS, null, {
    displayName: 'Renamed',
    title: 'Title',
    bio: 'Bio',
    skills: ['Go'],
    hourlyRate: '40',
    notify: { message: false },
  }),
  'PUT /me/password': call(MEMBERS, null, { password: PASSWORD, newPassword: PASSWORD }),
  'PUT /me/push-token': call(MEMBERS, null, { token: 'local' }),
  'DELETE /me': { ...call(MEMBERS, null, { password: PASSWORD }), endContractFirst: true },

  'GET /jobs': call(MEMBERS),
  'GET /me/jobs': call(CLIENTS),
  'POST /jobs': call(CLIENTS, null, JOB),
  'GET /jobs/:id': call(MEMBERS, 'job'),
  'PATCH /jobs/:id': call(['client'], 'job', JOB),
  'POST /jobs/:id/close': call(['client'], 'job'),
  'GET /freelancers': call(CLIENTS),
  'GET /freelancers/:id': call(MEMBERS, 'freelancer'),

  'POST /jobs/:id/invitations': call(['client'], 'job', ({ freelancer }) => ({
    freelancerId: freelancer.id,
    message: 'Hello',
    amount: '10',
  })),
  'GET /invitations': call(MEMBERS),
  'GET /invitations/:id': call(PARTIES, 'invitation'),
  'POST /invitations/:id/seen': call(['freelancer'], 'invitation'),
  'POST /invitations/:id/accept': call(['freelancer'], 'invitation'),
  'POST /invitations/:id/reject': call(['freelancer'], 'invitation', {
    reasonCode: 'time',
    reason: 'Busy',
    availableFrom: '2030-03-12',
  }),
  'POST /invitations/:id/withdraw': call(['client'], 'invitation'),

  'POST /jobs/:id/proposals': call(FREELANCERS, 'job', {
    coverLetter: COVER_LETTER,
    bidAmount: '250',
    attachmentId: null,
  }),
  'GET /proposals': call(MEMBERS),
  'GET /proposals/:id': call(PARTIES, 'proposal'),
  'POST /proposals/:id/withdraw': call(['freelancer'], 'proposal'),
  'POST /proposals/:id/shortlist': call(['client'], 'proposal'),
  'POST /proposals/:id/decline': call(['client'], 'proposal'),

  'POST /offers': call(['client'], null, ({ job, freelancer }) => ({
    jobId: job.id,
    freelancerId: freelancer.id,
    totalAmount: '50',
    milestones: [MILESTONE],
  })),
  'GET /offers': call(MEMBERS),
  'GET /offers/:id': call(PARTIES, 'offer'),
  'POST /offers/:id/accept': call(['freelancer'], 'offer'),
  'POST /offers/:id/decline': call(['freelancer'], 'offer', { reason: 'Too soon' }),
  'POST /offers/:id/withdraw': call(['client'], 'offer'),

  'GET /contracts': call(MEMBERS),
  'GET /contracts/:id': call(PARTIES, 'contract'),
  'POST /contracts/:id/end': call(['freelancer', 'client'], 'contract'),
  'POST /contracts/:id/milestones': call(['client'], 'contract', MILESTONE),
  'GET /milestones/:id': call(PARTIES, 'pending'),
  'PATCH /milestones/:id': call(['client'], 'pending', { ...MILESTONE, dueDate: '2030-03-15' }),
  'DELETE /milestones/:id': call(['client'], 'pending'),
  'POST /milestones/:id/fund': call(['client'], 'pending', { cardToken: 'tok_approved' }),
  'POST /milestones/:id/submit': call(['freelancer'], 'funded', { note: 'Done' }),
  'POST /milestones/:id/request-changes': call(['client'], 'submitted', { note: 'Bolder' }),
  'POST /milestones/:id/approve': call(['client'], 'submitted'),

  'POST /conversations': call(PARTIES, null, ({ client, freelancer, contract }, me) => ({
    userId: me.role === 'freelancer' ? client.id : freelancer.id,
    jobId: contract.jobId,
  })),
  'GET /conversations': call(MEMBERS),
  'GET /conversations/:id': call(PARTIES, 'conversation'),
  'GET /conversations/:id/messages': call(PARTIES, 'conversation'),
  'GET /conversations/:id/files': call(PARTIES, 'conversation'),
  'GET /messages': { ...call(MEMBERS), query: `?q=${PRIVATE}` },
  'DELETE /messages/:id': call(['client'], 'message'),
  'POST /messages/:id/report': call(PARTIES, 'message', { reason: 'Rude' }),
  'GET /blocks': call(MEMBERS),
  'PUT /blocks/:userId': call(CLIENTS, 'spare'),
  'DELETE /blocks/:userId': call(MEMBERS, 'spare'),

  'POST /attachments': call(MEMBERS, null, () => fileForm('notes.txt', 'Notes')),
  'GET /attachments/:id': call(PARTIES, 'brief'),
  'GET /attachments/:id/thumbnail': call(PARTIES, 'picture'),
  'GET /notifications': call(MEMBERS),
  'POST /notifications/read': call(MEMBERS, null, { ids: null }),
};

export const EVENT_CALLS = {
  'message:send': call(PARTIES, null, ({ conversation, message }) => ({
    id: randomUUID(),
    conversationId: conversation.id,
    body: PRIVATE,
    attachmentId: null,
    replyToId: message.id,
  })),
  'message:read': call(PARTIES, null, ({ conversation }) => ({
    conversationId: conversation.id,
    seq: 1,
  })),
  typing: call(PARTIES, null, ({ conversation }) => ({ conversationId: conversation.id })),
};

export const bodyOf = ({ body }, world, me) =>
  typeof body === 'function' ? body(world, me) : body;

export const pathOf = (url, { id, query = '' }, world) =>
  url.replace(/:\w+/, () => world[id].id) + query;

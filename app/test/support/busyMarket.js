import { randomUUID } from 'node:crypto';
import { createSocket } from '../../api/socket';
import { serverUrl } from '../../services/serverUrl';
import { pickerCopy } from './device';
import { inviteToNewJob } from './invitations';
import { signUp } from './phone';

const PNG = Buffer.from(
  'iVBORw0KGgoAAAANSUhEUgAAAAEAAAABCAYAAAAfFcSJAAAADUlEQVR42mP8z8DwHwAFBQIAX8jx0gAAAABJRU5ErkJggg==',
  'base64',
);

const TERMS = { totalAmount: '300', milestones: [{ title: 'First sketches', amount: '300' }] };

async function upload({ http }, fileName, bytes) {
  const form = new FormData();
  form.append('fileName', fileName);
  form.append('file', { uri: pickerCopy('bin', bytes), name: 'file' });
  return (await http.post('/attachments', form)).id;
}

export async function say({ token }, message) {
  const socket = createSocket({ baseUrl: serverUrl, getToken: () => token }).connect();
  const ack = await socket.emitWithAck('message:send', { id: randomUUID(), ...message });
  socket.disconnect();
  return ack.message;
}

async function converse(client, freelancer, jobId) {
  const conversation = await client.http.post('/conversations', { userId: freelancer.id, jobId });
  const conversationId = conversation.id;
  const brief = await upload(client, 'Brief.pdf', Buffer.from('%PDF-1.7\nA brief'));
  const sketch = await upload(freelancer, 'Sketch.png', PNG);
  await say(client, { conversationId, attachmentId: brief });
  const shown = await say(freelancer, { conversationId, attachmentId: sketch, body: 'A start' });
  await say(client, { conversationId, replyToId: shown.id, body: 'See https://example.com/waves' });
  await say(freelancer, { conversationId, body: 'Will do' });
  return conversation;
}

/** A client and a freelancer with something on every screen, each deal on a job of its own. */
export async function busyMarket() {
  const client = await signUp('client', 'Daniel Reed');
  const freelancer = await signUp('freelancer', 'Ama Owusu');
  await freelancer.http.patch('/me', {
    title: 'Brand designer',
    bio: 'Ten years of marks and labels.',
    skills: ['Branding'],
    hourlyRate: '55',
  });
  const invite = () => inviteToNewJob(client, freelancer);
  const offerOn = ({ jobId }) =>
    client.http.post('/offers', { jobId, freelancerId: freelancer.id, ...TERMS });

  const invitation = await invite();
  const rejected = await freelancer.http.post(`/invitations/${(await invite()).id}/reject`, {
    reasonCode: 'budget',
    counterAmount: '450',
  });
  const proposal = await freelancer.http.post(`/jobs/${(await invite()).jobId}/proposals`, {
    coverLetter: 'I have redrawn marks for three roasters, and can start on Monday.',
    bidAmount: '280',
    attachmentId: await upload(freelancer, 'Quote.pdf', Buffer.from('%PDF-1.7\nA quote')),
  });
  const offer = await offerOn(proposal);
  const taken = await offerOn(await invite());
  const { contractId } = await freelancer.http.post(`/offers/${taken.id}/accept`);
  const contract = await client.http.get(`/contracts/${contractId}`);
  const conversation = await converse(client, freelancer, invitation.jobId);
  await client.http.put(`/blocks/${(await signUp('freelancer', 'Kofi Mensah')).id}`);
  await freelancer.http.put(`/blocks/${(await signUp('client', 'Priya Nair')).id}`);

  return { client, freelancer, invitation, rejected, proposal, offer, contract, conversation };
}

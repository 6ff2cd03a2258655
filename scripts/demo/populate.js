import { randomUUID } from 'node:crypto';
import sharp from 'sharp';
import { caller } from '../../server/test/support/person.js';
import { hire, invite, propose, upload } from '../../server/test/support/samples.js';
import { CLIENTS, FREELANCERS, JOBS, SKETCH } from './content.js';

export const DEMO_PASSWORD = 'demo password';

async function join(url, name, role, profile) {
  const account = {
    email: `${name}@example.com`,
    password: DEMO_PASSWORD,
    role,
    displayName: profile.displayName,
  };
  const person = caller(url, (await caller(url).post('/auth/sign-up', account)).token);
  return { ...(await person.patch('/me', profile)), ...person };
}

/** Each line is `[speaker, text, file]`. Whoever speaks has read what came before. */
async function converse(client, freelancer, job, lines) {
  const { id: conversationId } = await client.post('/conversations', {
    userId: freelancer.id,
    jobId: job.id,
  });
  for (const [speaker, body, file] of lines) {
    const socket = await speaker.connect();
    const attachmentId = file && (await upload(speaker, ...file)).id;
    const { message } = await socket.emitWithAck('message:send', {
      id: randomUUID(),
      conversationId,
      body,
      attachmentId,
    });
    await socket.emitWithAck('message:read', { conversationId, seq: message.seq });
    socket.disconnect();
  }
  return conversationId;
}

/** Makes the sample content through the API of the server at `url`. */
export async function populate(url) {
  const people = {};
  for (const [name, displayName] of Object.entries(CLIENTS))
    people[name] = await join(url, name, 'client', { displayName });
  for (const [name, profile] of Object.entries(FREELANCERS))
    people[name] = await join(url, name, 'freelancer', profile);
  const jobs = {};
  for (const [name, { by, ...job }] of Object.entries(JOBS))
    jobs[name] = await people[by].post('/jobs', job);
  const { daniel, priya, ama, kofi, lena } = people;

  const milestones = [
    { title: 'First sketches', amount: '200' },
    { title: 'Final files and guide', amount: '400' },
  ];
  const contract = await hire(daniel, jobs.logo, ama, { totalAmount: '600', milestones });
  await daniel.post(`/milestones/${contract.milestones[0].id}/fund`, { cardToken: 'tok_approved' });

  const invitation = await invite(daniel, jobs.bags, ama, {
    message:
      'The logo is going so well that I would love you to take on the bags too. Do you have room next month?',
  });
  await invite(priya, jobs.icons, ama, {
    message: 'Your lettering has just the warmth that our app is missing.',
  });
  const toKofi = await invite(daniel, jobs.bags, kofi, {
    message: 'Would you like to draw our new coffee bags?',
  });
  await kofi.post(`/invitations/${toKofi.id}/reject`, {
    reasonCode: 'budget',
    counterAmount: '1100',
    reason: 'Three colourways take about a week.',
  });
  await propose(lena, jobs.bags, {
    bidAmount: '850',
    coverLetter:
      'I designed the tins for a tea house last year, and can show you three directions within a week.',
  });

  await converse(priya, ama, jobs.icons, [
    [priya, 'Happy to answer any questions before you decide.'],
  ]);
  const conversationId = await converse(daniel, ama, jobs.logo, [
    [
      daniel,
      'Here are the blends that it has to sit beside.',
      ['Blends.csv', 'Blend,Colour\nHarbour,Teal\nLighthouse,Amber\nNight Ferry,Navy\n'],
    ],
    [
      ama,
      'First sketch: a bean rising over the water.',
      ['Sketch.png', await sharp(Buffer.from(SKETCH)).png().toBuffer()],
    ],
    [daniel, 'That is the one. Could the waves be a little bolder?'],
  ]);
  return { client: daniel, freelancer: ama, invitation, contract, conversationId };
}

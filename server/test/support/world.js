import { randomUUID } from 'node:crypto';
import sharp from 'sharp';
import { startChat } from './chat.js';
import { hire, invite, postJob, propose, sendOffer, upload } from './samples.js';

/** In everything that only the two parties may read. */
export const PRIVATE = 'confidential';

const PICTURE = await sharp({ create: { width: 8, height: 8, channels: 3, background: 'navy' } })
  .png()
  .toBuffer();

/** A client and a freelancer with one of everything between them. */
export async function buildWorld(market) {
  const [client, freelancer] = await Promise.all([
    market.client(),
    market.freelancer({ title: 'Designer', skills: ['Branding'] }),
  ]);
  const [job, invitedTo, appliedTo, offered, hiredFor] = await Promise.all(
    Array.from({ length: 5 }, () => postJob(client)),
  );

  const brief = await upload(freelancer, `${PRIVATE}.txt`, PRIVATE);
  const milestones = ['pending', 'funded', 'submitted'].map((title) => ({
    title: `${PRIVATE} ${title}`,
    amount: '100',
  }));
  const contract = await hire(client, hiredFor, freelancer, { milestones });
  const [pending, funded, submitted] = contract.milestones;
  for (const { id } of [funded, submitted])
    await client.post(`/milestones/${id}/fund`, { cardToken: 'tok_approved' });
  await freelancer.post(`/milestones/${submitted.id}/submit`);

  const chat = await startChat(market, { client, freelancer, jobId: hiredFor.id });
  const picture = await upload(client, `${PRIVATE}.png`, PICTURE);
  return {
    client: chat.client,
    freelancer: chat.freelancer,
    job,
    invitation: await invite(client, invitedTo, freelancer, { message: PRIVATE }),
    proposal: await propose(freelancer, appliedTo, {
      coverLetter: `${PRIVATE} `.repeat(5),
      attachmentId: brief.id,
    }),
    offer: await sendOffer(client, offered, freelancer, { milestones }),
    contract,
    pending,
    funded,
    submitted,
    conversation: { id: chat.id },
    message: await chat.client.say({ body: PRIVATE, attachmentId: picture.id }),
    picture,
    brief,
    unused: await upload(client, `${randomUUID()}.txt`, PRIVATE),
  };
}

/** Every row of every table, but for the text indexes, which only a search can read. */
export async function everyRow({ db }) {
  const tables = (await db.introspection.getTables())
    .map(({ name }) => name)
    .filter((name) => !/Search|socket_io/.test(name));
  const rows = {};
  for (const name of tables.sort()) {
    const all = await db.selectFrom(name).selectAll().execute();
    rows[name] = all.map((row) => JSON.stringify(row)).sort();
  }
  return rows;
}

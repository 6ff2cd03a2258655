import { caller } from './person.js';
import { PRIVATE } from './world.js';

/** All that the two people of a world can read from the server at `url`, with the tokens they hold. */
export async function readEverything(url, { client, freelancer, conversation, picture, brief }) {
  const shared = [
    ...[
      '/me',
      '/jobs',
      '/jobs?q=log',
      '/invitations',
      '/proposals',
      '/offers',
      '/contracts',
      '/notifications',
    ],
    ...['/conversations', `/conversations/${conversation.id}/messages`, `/messages?q=${PRIVATE}`],
    ...[
      `/attachments/${picture.id}`,
      `/attachments/${picture.id}/thumbnail`,
      `/attachments/${brief.id}`,
    ],
  ];
  const read = {};
  for (const [role, { token }, own] of [
    ['client', client, ['/me/jobs', '/freelancers?q=design']],
    ['freelancer', freelancer, []],
  ]) {
    for (const path of [...shared, ...own]) {
      const body = await caller(url, token).get(path);
      read[`${role} ${path}`] = Buffer.isBuffer(body) ? body.toString('base64') : body;
    }
  }
  return read;
}

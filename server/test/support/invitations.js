import { invite, postJob } from './samples.js';

/** A new job of `client`, and `freelancer`'s invitation to it. */
export const inviteToNewJob = async (client, freelancer, form) =>
  invite(client, await postJob(client), freelancer, form);

/** Tries a move, and gives `{ status, body }`. */
export const tryMove = (person, invitation, move, body) =>
  person.call('POST', `/invitations/${invitation.id}/${move}`, body);

export const readInvitation = (person, { id }) => person.get(`/invitations/${id}`);

/** What `person` was lately told about a record, oldest first. */
export async function noticesAbout(person, { id }) {
  const { items } = await person.get('/notifications?limit=100');
  return items.filter(({ refId }) => refId === id).reverse();
}

export const titlesAbout = async (person, record) =>
  (await noticesAbout(person, record)).map(({ title }) => title);

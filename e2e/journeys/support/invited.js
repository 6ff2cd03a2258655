import { invite, postJob } from '../../../server/test/support/samples.js';

const DESIGNER = {
  title: 'Brand and packaging designer',
  bio: 'Ten years of marks and labels for small food and drink makers.',
  skills: ['Branding', 'Illustrator', 'Packaging'],
  hourlyRate: '55',
};

/** Daniel, his job, and Ama, who has two of its three skills. */
export async function aboutToInvite(market, job) {
  const [client, freelancer] = await Promise.all([market.client(), market.freelancer(DESIGNER)]);
  return { client, freelancer, job: await postJob(client, job) };
}

/** The same, once he has invited her. */
export async function invited(market, { job, ...form } = {}) {
  const people = await aboutToInvite(market, job);
  return {
    ...people,
    invitation: await invite(people.client, people.job, people.freelancer, form),
  };
}

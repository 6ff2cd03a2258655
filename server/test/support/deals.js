import { hire, postJob } from './samples.js';

/** A new client and freelancer, and an open job of the client's. */
export async function meet(market, jobFields) {
  const [client, freelancer] = await Promise.all([market.client(), market.freelancer()]);
  return { client, freelancer, job: await postJob(client, jobFields) };
}

/** As `meet`, with their `contract` and, at a fixed price, its `first` and `second` milestone. */
export async function startContract(market, jobFields) {
  const { client, freelancer, job } = await meet(market, jobFields);
  const contract = await hire(client, job, freelancer);
  const [first, second] = contract.milestones;
  return { client, freelancer, job, contract, first, second };
}

export const tryFunding = (client, { id }, cardToken = 'tok_approved') =>
  client.call('POST', `/milestones/${id}/fund`, { cardToken });

/** Takes a pending milestone as far as `status`: funded, submitted or released. */
export async function advance({ client, freelancer }, { id }, status) {
  let milestone = await client.post(`/milestones/${id}/fund`, { cardToken: 'tok_approved' });
  if (status !== 'funded') milestone = await freelancer.post(`/milestones/${id}/submit`);
  return status === 'released' ? client.post(`/milestones/${id}/approve`) : milestone;
}

/** The person's notifications of one type, oldest first, each as "title: body". */
export async function told(person, type) {
  const { items } = await person.get('/notifications?limit=100');
  return items
    .filter((item) => item.type === type)
    .map(({ title, body }) => `${title}: ${body}`)
    .reverse();
}

export const ledgerOf = (market, contract) =>
  market.ctx.db
    .selectFrom('payments')
    .selectAll()
    .where('contractId', '=', contract.id)
    .orderBy('n')
    .execute();

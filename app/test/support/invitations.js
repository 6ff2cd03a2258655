/** Posts a $300 job as `client`, and gives `freelancer`'s invitation to it. */
export async function inviteToNewJob(client, freelancer) {
  const job = await client.http.post('/jobs', {
    title: 'Logo redesign',
    description: 'A fresh mark for a small coffee roaster.',
    skills: ['Branding'],
    budgetType: 'fixed',
    budget: '300',
  });
  return client.http.post(`/jobs/${job.id}/invitations`, { freelancerId: freelancer.id });
}

export const JOB = {
  title: 'Logo redesign',
  description:
    'A fresh mark for a small coffee roaster, with a one-page usage guide and files for print and web.',
  skills: ['Illustrator', 'Branding', 'Typography'],
  budgetType: 'fixed',
  budget: '300',
};

export const postJob = (client, job) => client.post('/jobs', { ...JOB, ...job });

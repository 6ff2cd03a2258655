/** For each type: the resource that its `refId` names, and the roles that can get it. */
export const NOTIFICATION_TYPES = {
  new_job: { subject: 'job', roles: ['freelancer'] },
  invitation: { subject: 'invitation', roles: ['freelancer'] },
  invitation_response: { subject: 'invitation', roles: ['client'] },
  proposal: { subject: 'proposal', roles: ['freelancer', 'client'] },
  offer: { subject: 'offer', roles: ['freelancer'] },
  offer_response: { subject: 'offer', roles: ['client'] },
  message: { subject: 'conversation', roles: ['freelancer', 'client'] },
  milestone: { subject: 'milestone', roles: ['freelancer', 'client'] },
  contract: { subject: 'contract', roles: ['freelancer', 'client'] },
};

/** Every alert is on until switched off, except new jobs, which are opted into. */
export const DEFAULT_NOTIFY = Object.fromEntries(
  Object.keys(NOTIFICATION_TYPES).map((type) => [type, type !== 'new_job']),
);

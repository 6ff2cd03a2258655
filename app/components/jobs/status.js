export const JOB_BADGES = {
  open: { label: 'Open', tone: 'success' },
  filled: { label: 'Filled', tone: 'info' },
  closed: { label: 'Closed', tone: 'neutral' },
};

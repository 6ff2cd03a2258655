const nothing = async () => {};

// A browser gets the banner and the bell, and no alerts from the system.
export const deviceAlerts = {
  askOnce: nothing,
  show: nothing,
  onTap: () => nothing,
  dismiss: nothing,
  clear: nothing,
};

export const EVENTS = {
  messageSend: 'message:send',
  messageNew: 'message:new',
  messageRead: 'message:read',
  typing: 'typing',
  notificationNew: 'notification:new',
  changed: 'changed',
  resync: 'resync',
};

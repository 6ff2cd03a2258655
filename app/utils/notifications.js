import { NOTIFICATION_TYPES } from '@freelancer-client-work/rules';
import { ROUTES } from '../constants/routes';

const ICONS = {
  job: 'briefcase',
  invitation: 'mail-open',
  proposal: 'document-text',
  offer: 'gift',
  conversation: 'chatbubble',
  milestone: 'flag',
  contract: 'ribbon',
};

const subjectOf = ({ type }) => NOTIFICATION_TYPES[type]?.subject;

export const notificationIcon = (notification) => ICONS[subjectOf(notification)] ?? 'notifications';

/** The screen that a notification opens: its subject's, or else the list. */
export function destinationOf(notification) {
  const name = ROUTES[subjectOf(notification)];
  return name ? { name, params: { id: notification.refId } } : { name: ROUTES.notifications };
}

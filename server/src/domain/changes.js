import { EVENTS } from '@freelancer-client-work/rules';

/** Sends an event to every device of these people, once the transaction has committed. */
export const publish = (tx, userIds, event, payload) =>
  tx.afterCommit(() => tx.publisher.emit(userIds, event, payload));

/** Tells these people's apps to refetch a record. */
export const announceChange = (tx, userIds, resource, id) =>
  publish(tx, userIds, EVENTS.changed, { resource, id });

/** A PushService that raises a notification whenever a test calls `emit`. */
export function createPushStandIn() {
  const handlers = new Set();
  return {
    register: jest.fn(async () => {}),
    onNotification(handler) {
      handlers.add(handler);
      return () => handlers.delete(handler);
    },
    emit: (notification) => handlers.forEach((handler) => handler(notification)),
  };
}

export const createChat = () => ({ async start() {}, setForeground() {}, close() {} });

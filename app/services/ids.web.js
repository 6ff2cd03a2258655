// A browser's own randomUUID is missing on a plain-HTTP address, such as one on the local network.
export { v4 as newId } from 'uuid';

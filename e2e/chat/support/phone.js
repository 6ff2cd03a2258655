import { randomUUID } from 'node:crypto';
import { createChat } from '../../../app/services/chat/index.js';
import { phoneClock } from './clock.js';
import { phoneFiles } from './files.js';
import { createGates } from './gates.js';
import { createLink } from './link.js';
import { createStorage } from './storage.js';

/** A phone that runs the real chat client as `person`. Its disk, files and clock outlive the app. */
export function createPhone(market, person) {
  let life;
  const phone = {
    person,
    token: person.token,
    disk: new Map(),
    clock: phoneClock(),
    gates: createGates(),
    files: phoneFiles(person),
    signedOut: false,

    unlisted: [],
    async launch({ offline = false } = {}) {
      life = new AbortController();
      const { signal } = life;
      const onUnauthorized = () => (phone.signedOut = true);
      const options = { baseUrl: market.url, getToken: () => phone.token, onUnauthorized, signal };
      phone.link = createLink(options, phone.gates);
      phone.chat = createChat({
        userId: person.id,
        api: phone.link.api,
        socket: phone.link.socket,
        storage: createStorage(phone.disk, phone.gates, signal),
        files: phone.files.over(phone.link),
        clock: phone.clock,
        newId: randomUUID,
        onFileDeleted: (messageId) => phone.unlisted.push(messageId),
      });
      await phone.chat.start();
      if (!offline) await phone.link.mend();
      return phone;
    },

    /** Whatever was not yet on disk or at the server is lost. */
    kill() {
      life.abort();
      phone.chat.close();
      phone.link.cut();
      for (const packet of phone.gates.waiting) packet.lose();
    },

    relaunch(options) {
      phone.kill();
      return phone.launch(options);
    },

    /** Puts a conversation on screen. Gives its thread, with `leave` and readers of what it shows. */
    open(conversationId, options) {
      const thread = phone.chat.thread(conversationId);
      const [close, hide] = [thread.open(options), thread.show()];
      const entries = () => thread.timeline.get().entries;
      return {
        ...thread,
        entries,
        leave: () => [hide(), close()],
        say: (body) => thread.send({ body }),
      };
    },
  };
  return phone;
}

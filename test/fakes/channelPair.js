import {failure} from '../../src/utils/peer/failures.js';

/** The two ends of a message channel in memory. The link drops after `messages` have been sent. */
export function channelPair({messages = Infinity} = {}) {
  const inboxes = [[], []];
  const wakers = [];
  let left = messages;
  const wakeAll = () => wakers.splice(0).forEach(wake => wake());
  return inboxes.map((inbox, side) => ({
    close() {
      left = -1;
      wakeAll();
    },
    send(message) {
      if (--left >= 0) inboxes[1 - side].push(JSON.stringify(message));
      wakeAll();
    },
    async receive() {
      while (!inbox.length) {
        if (left < 0) throw failure('interrupted');
        await new Promise(wake => wakers.push(wake));
      }
      return JSON.parse(inbox.shift());
    },
  }));
}

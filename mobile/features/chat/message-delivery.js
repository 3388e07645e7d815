import { events } from '#rules/events.js';
import { SECOND } from '#rules/time.js';

/**
 * One try at sending a message over a Socket.IO client. Resolves to the message as the server
 * stored it. Rejects with the server's `status`, `code` and `message`, or without if none came.
 */
export function deliverMessage(socket, message, { ackTimeout = 10 * SECOND } = {}) {
  return new Promise((resolve, reject) => {
    // Socket.IO would buffer it, and send it later behind the outbox's back.
    if (!socket.connected) throw new Error('Not connected');

    function settle(finish, value) {
      clearTimeout(timer);
      socket.off(events.messageAck, onAck).off('disconnect', onDisconnect);
      finish(value);
    }
    function onAck({ id, error, message: stored }) {
      if (id !== message.id) return;
      if (error) settle(reject, Object.assign(new Error(), error));
      else settle(resolve, stored);
    }
    const onDisconnect = () => settle(reject, new Error('Disconnected before the ack'));
    // A silent connection is a dead one; replacing it is quicker than waiting for a heartbeat.
    const timer = setTimeout(() => socket.disconnect().connect(), ackTimeout);

    socket
      .on(events.messageAck, onAck)
      .on('disconnect', onDisconnect)
      .emit(events.messageSend, message);
  });
}

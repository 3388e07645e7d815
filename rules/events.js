/** The names of Socket.IO events. Their payloads are in docs/api.md. */
export const events = {
  messageSend: 'message:send',
  messageNew: 'message:new',
  messageAck: 'message:ack',
  quoteUpdate: 'quote:update',
  read: 'read',
  notification: 'notification',
  circleChanged: 'circle:changed',
  accountChanged: 'account:changed',
  feedChanged: 'feed:changed',
  personHidden: 'person:hidden',
  savedChanged: 'saved:changed',
  listChanged: 'list:changed',
  receivedListsChanged: 'received-lists:changed',
  referralChanged: 'referral:changed',
  askChanged: 'ask:changed',
};

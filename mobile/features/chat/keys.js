export const chatKeys = {
  all: ['chat'],
  list: ['chat', 'list'],
  conversation: (id) => ['chat', 'conversation', id],
  transcript: (id) => ['chat', 'transcript', id],
};

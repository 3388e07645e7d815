export const CONTACTED = 'contacted';

/** A call needs no internet, so the note of it, which leads to "How did it go?", can wait. */
export const contactedHandler = {
  laneOf: () => CONTACTED,
  send: ({ id, by }, { api }) => api.post(`/answers/${id}/contacted`, { by }),
  onRefused: ({ id }, { outbox }) => outbox.discard(id),
};

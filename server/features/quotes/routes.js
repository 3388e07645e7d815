import { quoteInput } from '#rules/input/quote.js';
import { meters } from '#server/http/meters.js';
import { idParams } from '#server/http/shapes.js';
import { decideQuote, sendQuote, showQuote, withdrawQuote } from './quotes.js';
import { quoteShape } from '#server/features/chat/quote-shapes.js';

const options = (summary, more) => ({
  schema: { summary, params: idParams, response: { 200: quoteShape }, ...more },
});

export default async function quoteRoutes(app) {
  const { context } = app;

  app.post(
    '/conversations/:id/quotes',
    { ...options('Send a quote', { body: quoteInput }), config: { meters: meters.message } },
    ({ user, params, body }) => sendQuote(context, user.id, params.id, body),
  );

  app.get('/quotes/:id', options('One quote'), ({ user, params }) =>
    showQuote(context, user.id, params.id),
  );

  app.post('/quotes/:id/accept', options('Accept a quote'), ({ user, params }) =>
    decideQuote(context, user.id, params.id, 'accepted'),
  );

  app.post('/quotes/:id/decline', options('Decline a quote'), ({ user, params }) =>
    decideQuote(context, user.id, params.id, 'declined'),
  );

  app.post('/quotes/:id/withdraw', options('End your open quote early'), ({ user, params }) =>
    withdrawQuote(context, user.id, params.id),
  );
}

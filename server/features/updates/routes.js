import { z } from 'zod';
import { asksNeedingAttention } from '#server/features/asks/lists.js';
import { askShape } from '#server/features/asks/shapes.js';
import { dueReminder, reminderShape } from '#server/features/reminders/reminders.js';
import { countReceived } from '#server/features/sent-lists/received.js';
import { circleNews, newsShape } from './news.js';

const MOST_ASKS = 20;

const updatesShape = z.object({
  asks: z.array(askShape).describe('Yours with new answers, and the newest that wait for yours.'),
  reminder: reminderShape.nullable(),
  news: z.array(newsShape),
  receivedListCount: z.int().describe('Lists from friends that you have not kept or dismissed.'),
});

export default async function updateRoutes(app) {
  const { context } = app;

  app.get(
    '/updates',
    {
      schema: {
        summary: 'What Home shows above the feed: asks, a reminder, and news from your circle',
        response: { 200: updatesShape },
      },
    },
    async ({ user }) => {
      const [asks, reminder, news, receivedListCount] = await Promise.all([
        asksNeedingAttention(context, user, MOST_ASKS),
        dueReminder(context, user),
        circleNews(context, user),
        countReceived(context, user),
      ]);
      return { asks, reminder, news, receivedListCount };
    },
  );
}

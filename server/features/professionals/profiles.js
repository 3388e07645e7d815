import { z } from 'zod';
import { loadCards } from '#server/features/discovery/cards.js';
import { cardShape } from '#server/features/discovery/shapes.js';
import { visibleGalleries } from '#server/features/gallery/gallery.js';
import { mediaShape } from '#server/core/media-shapes.js';
import { ownActiveRecommendations } from '#server/features/recommendations/lists.js';
import { recommendationShape } from '#server/features/recommendations/shapes.js';
import { profileFields } from '#server/core/professional-shapes.js';

export const profileShape = cardShape.extend({
  ...profileFields,
  gallery: z.array(mediaShape),
  isOwn: z.boolean(),
  myRecommendation: recommendationShape.nullable(),
});

/** Whole profiles in the order of `ids`, leaving out those that are closed to the viewer. */
export async function loadProfiles(context, viewer, ids) {
  const [cards, galleries, own] = await Promise.all([
    loadCards(context, viewer, ids),
    visibleGalleries(context, ids),
    ownActiveRecommendations(context, viewer, ids),
  ]);
  return cards.map((card) => ({
    ...card,
    gallery: galleries.get(card.id) ?? [],
    isOwn: card.userId === viewer.id,
    myRecommendation: own.find(({ professionalId }) => professionalId === card.id) ?? null,
  }));
}

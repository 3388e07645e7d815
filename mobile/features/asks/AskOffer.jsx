import { useTranslation } from 'react-i18next';
import { Button } from '#mobile/components';
import { askCircle } from './open';
import { withTrade } from './wording';

/** The props of "Ask your circle for a roofer", from a feed's `filters` and how its `search` was read. */
export function askOffer(filters, search) {
  const category = filters?.category ?? search?.categories[0];
  return {
    icon: 'help-circle',
    title: withTrade('offer', category),
    onPress: () => askCircle({ category, search: filters?.q }),
  };
}

export function AskOffer({ filters, search, ...button }) {
  useTranslation();
  return <Button variant="tinted" {...askOffer(filters, search)} {...button} />;
}

import { memo } from 'react';
import { ProfessionalCard } from '#mobile/entities/professional/ProfessionalCard';
import { SearchMatch } from './SearchMatch';

/** Drawn again only for a new card: Home itself is redrawn at every keystroke and every answer. */
export const FeedCard = memo(function FeedCard(props) {
  return (
    <ProfessionalCard {...props}>
      <SearchMatch professional={props.professional} />
    </ProfessionalCard>
  );
});

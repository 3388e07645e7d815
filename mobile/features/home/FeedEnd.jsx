import { useTranslation } from 'react-i18next';
import { Button } from '#mobile/components';
import { AskOffer } from '#mobile/features/asks/AskOffer';
import { NotOnGoodwordYet } from '#mobile/features/referrals/NotOnGoodwordYet';
import { moreInLocal } from './diagnose';
import { modeIcons } from './mode-icons';
import { MoreInTrade } from './SearchChips';

const SHORT_BELOW = 5;

/** What follows the last of all `cards`: friends' referrals, and where else there are more. */
export function FeedEnd({ choices, cards, search, overview, contents, hasFailed }) {
  const { t } = useTranslation('home');
  const { filters, radii, show, ignore } = choices;
  const isCircle = filters.mode === 'circle';
  // An empty list has its own ways out.
  const hasRows = cards.length > 0 || contents.hasReferrals;
  const more = isCircle && hasRows && overview && moreInLocal(cards, overview.local, radii.local);
  // One message is enough when the feed and the referrals fail together.
  const referrals = hasFailed ? { ...contents.referrals, error: null } : contents.referrals;
  return (
    <>
      <MoreInTrade search={search} onIgnore={ignore} />
      {isCircle && <NotOnGoodwordYet query={referrals} />}
      {more && (
        <Button
          variant="tinted"
          icon={modeIcons.local}
          title={t('moreInLocal', { count: more.count })}
          onPress={() => show('local', more.radiusKm)}
        />
      )}
      {hasRows && cards.length < SHORT_BELOW && <AskOffer filters={filters} search={search} />}
    </>
  );
}

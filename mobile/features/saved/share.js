import { categoryName } from '#mobile/entities/category/category';
import { contactTexts } from '#mobile/features/referrals/contact-text';
import { i18n } from '#mobile/platform/i18n';
import { shareText } from '#mobile/platform/share';

export const MOST_SHARED_AT_ONCE = 10;

/** Whether a row of Saved holds a way to reach someone. */
export const isReachable = (row) => row.kind === 'referral' || row.available;

function describe(someone) {
  const { displayName, name, category, publicUrl } = someone;
  const ways = publicUrl ? [publicUrl] : contactTexts(someone);
  return [`${displayName ?? name} (${categoryName(category)})`, ...ways].join('\n');
}

/** Takes profiles and referrals, and shares only their names and how to reach them. */
export function shareProfessionals(professionals) {
  const intro = professionals.length > 1 ? [i18n.t('saved:sharing.intro')] : [];
  return shareText([...intro, ...professionals.map(describe)].join('\n\n'));
}

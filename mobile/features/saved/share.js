import { categoryName } from '#mobile/entities/category/category';
import { i18n } from '#mobile/platform/i18n';
import { shareText } from '#mobile/platform/share';

export const MOST_SHARED_AT_ONCE = 10;

const describe = ({ displayName, category, publicUrl }) =>
  `${displayName} (${categoryName(category)})\n${publicUrl}`;

/** Takes profiles, not rows, so that a private note can't slip in. */
export function shareProfessionals(professionals) {
  const intro = professionals.length > 1 ? [i18n.t('saved:sharing.intro')] : [];
  return shareText([...intro, ...professionals.map(describe)].join('\n\n'));
}

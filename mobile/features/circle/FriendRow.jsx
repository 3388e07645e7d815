import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { PersonRow } from '#mobile/entities/person/PersonRow';
import { api } from '#mobile/platform/api';
import { confirm } from '#mobile/platform/dialog';
import { PersonMenu } from './PersonMenu';
import { useCircleChange } from './queries';

export function FriendRow({ friend: { id, person, recommendationCount: count } }) {
  const { t } = useTranslation('circle');
  const removal = useCircleChange(() => api.delete(`/connections/${id}`));

  async function remove() {
    const agreed = await confirm({
      title: t('remove.title', { name: person.displayName }),
      message: t('remove.text'),
      confirmLabel: t('common:remove'),
      destructive: true,
    });
    if (agreed) removal.mutate();
    return agreed;
  }

  return (
    <PersonRow
      person={person}
      text={count > 0 ? t('friends.recommends', { count }) : t('friends.recommendsNobody')}
      onPress={() => router.push(`/person/${person.id}`)}
      actions={<PersonMenu key={id} person={person} onRemove={remove} />}
    />
  );
}

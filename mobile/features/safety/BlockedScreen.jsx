import { useTranslation } from 'react-i18next';
import { Button, EmptyState, PagedList, Screen } from '#mobile/components';
import { PersonRow } from '#mobile/entities/person/PersonRow';
import { usePagedQuery } from '#mobile/hooks/usePagedQuery';
import { useBlock } from './useBlock';

export function BlockedScreen() {
  const { t } = useTranslation('safety');
  const { unblock } = useBlock();
  const query = usePagedQuery({ queryKey: ['blocks'], path: '/blocks' });

  const renderPerson = ({ item: person }) => (
    <PersonRow
      person={person}
      actions={
        <Button
          small
          variant="grey"
          title={t('unblock.action')}
          label={t('unblock.label', { name: person.displayName })}
          onPress={() => unblock(person)}
        />
      }
    />
  );

  return (
    <Screen back title={t('blocked.title')}>
      <PagedList
        query={query}
        renderItem={renderPerson}
        empty={
          <EmptyState icon="ban" title={t('blocked.emptyTitle')} text={t('blocked.emptyText')} />
        }
      />
    </Screen>
  );
}

import { useTranslation } from 'react-i18next';
import { EmptyState, IconButton, PagedList, Screen } from '#mobile/components';
import { AskCard } from './AskCard';
import { askCircle } from './open';
import { useAsks } from './queries';

const renderAsk = ({ item }) => <AskCard ask={item} />;

export function AsksScreen() {
  const { t } = useTranslation('asks');
  const query = useAsks();
  const ask = () => askCircle();
  return (
    <Screen
      back
      title={t('title')}
      updatedAt={query.dataUpdatedAt}
      actions={<IconButton icon="add" label={t('offer')} onPress={ask} />}
    >
      <PagedList
        query={query}
        renderItem={renderAsk}
        empty={
          <EmptyState
            icon="help-circle"
            title={t('emptyTitle')}
            text={t('emptyText')}
            action={{ title: t('offer'), onPress: ask }}
          />
        }
      />
    </Screen>
  );
}

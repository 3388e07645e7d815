import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Avatar, Badge, Button, Text } from '#mobile/components';
import { SafetyButton } from '#mobile/features/safety/SafetyMenu';
import { api } from '#mobile/platform/api';
import { formatAge } from '#mobile/platform/dates';
import { toastError } from '#mobile/platform/toast';
import { useAskChange } from './queries';

function Thanks({ answer: { id, author, thanked } }) {
  const { t } = useTranslation('asks');
  const thank = useAskChange(() => api.post(`/answers/${id}/thank`), { onError: toastError });
  if (thanked) {
    return (
      <Badge tone="success" icon="heart" className="my-3">
        {t('row.thanked')}
      </Badge>
    );
  }
  return (
    <Button
      small
      variant="plain"
      icon="heart-outline"
      title={t('row.thank')}
      label={t('row.thankName', { name: author.displayName })}
      loading={thank.isPending}
      className="-ml-4"
      onPress={() => thank.mutate()}
    />
  );
}

function TakeBack({ answer: { id } }) {
  const { t } = useTranslation('asks');
  const removal = useAskChange(() => api.delete(`/answers/${id}`), { onError: toastError });
  return (
    <Button
      small
      variant="plain"
      title={t('row.takeBack')}
      loading={removal.isPending}
      className="-ml-4"
      onPress={() => removal.mutate()}
    />
  );
}

/** One friend's word on a professional, as a comment. `isOwn` if the user is that friend. */
export function AnswerRow({ answer, isOwn, isNew }) {
  const { t } = useTranslation('asks');
  const { id, author, text, words, recommended, inCircle, joined, thanked, createdAt } = answer;
  const standing = `row.${recommended ? 'recommended' : 'passedOn'}${isOwn ? 'Own' : ''}`;
  return (
    <View className="flex-row gap-2.5">
      <Avatar size={36} name={author.displayName} photoUrl={author.photoUrl} />
      <View className="flex-1">
        <View className="items-start gap-1 rounded-card bg-fill px-3 py-2.5">
          <View className="flex-row flex-wrap items-start gap-x-2 self-stretch">
            <Text variant="label" tone="heading" className="min-w-36 flex-1">
              {t(standing, { name: author.displayName })}
            </Text>
            {isNew && <Badge tone="onBrand">{t('row.new')}</Badge>}
          </View>
          {!inCircle && !isOwn && <Badge tone="warning">{t('row.outside')}</Badge>}
          {text ? (
            <Text selectable className="max-w-full">
              {text}
            </Text>
          ) : null}
          {words && words !== text && (
            <Text variant={text ? 'secondary' : 'body'} className="max-w-full">
              {t('answer.quote', { text: words })}
            </Text>
          )}
          {joined && <Text variant="caption">{t('row.joined')}</Text>}
        </View>
        <View className="flex-row flex-wrap items-center gap-x-2 pl-3">
          {isOwn ? <TakeBack answer={answer} /> : <Thanks answer={answer} />}
          {isOwn && thanked && (
            <Badge tone="success" icon="heart">
              {t('row.wasThanked')}
            </Badge>
          )}
          <Text variant="caption" className="grow text-right">
            {formatAge(createdAt)}
          </Text>
          {!isOwn && (
            <SafetyButton
              person={author}
              content={{ kind: 'answer', id }}
              look={{ variant: 'plain', tone: 'secondary' }}
            />
          )}
        </View>
      </View>
    </View>
  );
}

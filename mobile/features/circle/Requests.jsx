import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { formatIdentifier } from '#rules/identifier.js';
import { Button, IconButton } from '#mobile/components';
import { PersonRow } from '#mobile/entities/person/PersonRow';
import { api } from '#mobile/platform/api';
import { formatAge } from '#mobile/platform/dates';
import { haptics } from '#mobile/platform/haptics';
import { PersonMenu } from './PersonMenu';
import { useCircleChange, useRequests } from './queries';
import { ShortList } from './ShortList';

const answers = { decline: 'grey', accept: 'filled' };

function IncomingRow({ item: { id, person, createdAt } }) {
  const { t } = useTranslation('circle');
  const reply = useCircleChange((answer) => api.post(`/connections/${id}/${answer}`));
  return (
    <PersonRow
      person={person}
      text={t('incoming.text', { age: formatAge(createdAt) })}
      actions={<PersonMenu person={person} />}
    >
      <View className="flex-row flex-wrap gap-2">
        {Object.entries(answers).map(([answer, variant]) => (
          <Button
            key={answer}
            small
            variant={variant}
            className="min-w-[40%] grow"
            title={t(`incoming.${answer}`)}
            label={t(`incoming.${answer}Label`, { name: person.displayName })}
            disabled={reply.isPending}
            loading={reply.isPending && reply.variables === answer}
            onPress={() => {
              haptics.tap();
              reply.mutate(answer);
            }}
          />
        ))}
      </View>
    </PersonRow>
  );
}

function SentRow({ item: { id, person, typed, createdAt } }) {
  const { t } = useTranslation('circle');
  const withdrawal = useCircleChange(() => api.delete(`/connections/${id}`));
  const name = person ? person.displayName : formatIdentifier(typed);
  return (
    <PersonRow
      person={person}
      title={name}
      text={t('sent.text', { age: formatAge(createdAt) })}
      actions={
        <IconButton
          icon="close"
          variant="grey"
          label={t('sent.cancelLabel', { name })}
          disabled={withdrawal.isPending}
          onPress={() => withdrawal.mutate()}
        />
      }
    />
  );
}

const rows = { incoming: IncomingRow, sent: SentRow };

export function Requests({ direction }) {
  const { t } = useTranslation('circle');
  const query = useRequests(direction);
  return <ShortList title={t(`${direction}.title`)} query={query} Row={rows[direction]} />;
}

import { useLocalSearchParams } from 'expo-router';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Badge,
  Button,
  Card,
  EmptyState,
  goBack,
  PagedList,
  Screen,
  SectionLabel,
} from '#mobile/components';
import { hasUsableData } from '#mobile/components/QueryState';
import { SafetyButton } from '#mobile/features/safety/SafetyMenu';
import { MailOffer } from '#mobile/features/settings/MailNotices';
import { AnswerGroup } from './AnswerGroup';
import { groupAnswers } from './groups.js';
import { answerAsk } from './open';
import { OwnAskActions } from './OwnAskActions';
import { useAsk, useMarkSeen } from './queries';
import { Question } from './Question';

const nothing = [];

/** Answers keep their "New" for as long as the screen is open, though they count as seen at once. */
function useFreshIds(answers) {
  const [ids, setIds] = useState(nothing);
  const arrived = answers.filter(({ id, isNew }) => isNew && !ids.includes(id));
  if (arrived.length > 0) setIds([...ids, ...arrived.map(({ id }) => id)]);
  return ids;
}

function Head({ ask }) {
  const { t } = useTranslation('asks');
  const { isOwn, state, answerCount, takesAnswer } = ask;
  return (
    <>
      <Card className="gap-3">
        <Question ask={ask}>
          {state === 'closed' && <Badge tone="secondary">{t('closed')}</Badge>}
        </Question>
        {isOwn && <OwnAskActions ask={ask} />}
        {takesAnswer && (
          <Button
            variant={answerCount > 0 ? 'tinted' : 'filled'}
            title={t(answerCount > 0 ? 'answer.another' : 'answer.action')}
            onPress={() => answerAsk(ask)}
          />
        )}
      </Card>
      {answerCount > 0 && (
        <SectionLabel>{t(isOwn ? 'answers' : 'yourAnswers', { count: answerCount })}</SectionLabel>
      )}
    </>
  );
}

export function AskScreen() {
  const { t } = useTranslation('asks');
  const query = useAsk(useLocalSearchParams().id);
  const ask = hasUsableData(query) ? query.data : null;
  const answers = ask?.answers ?? nothing;
  const groups = useMemo(() => groupAnswers(answers), [answers]);
  const freshIds = useFreshIds(answers);
  const isAwaited = ask?.isOwn && ask.state === 'open';
  useMarkSeen(ask, query.dataUpdatedAt);

  return (
    <Screen
      back
      title={t('screenTitle')}
      updatedAt={query.dataUpdatedAt}
      actions={
        ask?.isOwn === false && (
          <SafetyButton
            person={ask.author}
            content={{ kind: 'ask', id: ask.id }}
            onBlocked={goBack}
          />
        )
      }
    >
      <PagedList
        query={query}
        items={groups}
        extraData={freshIds}
        header={ask && <Head ask={ask} />}
        renderItem={({ item }) => (
          <AnswerGroup
            key={item.id}
            answers={item.answers}
            isAsker={ask.isOwn}
            freshIds={freshIds}
          />
        )}
        empty={
          isAwaited ? (
            <EmptyState icon="chatbubbles" title={t('waitingTitle')} text={t('waitingText')} />
          ) : null
        }
        footer={isAwaited && <MailOffer reason="answers" />}
      />
    </Screen>
  );
}

import { Redirect, router, useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Card, QueryState, Screen } from '#mobile/components';
import { forgetHandover, useHandover } from '#mobile/entities/link/arrival';
import { AnswerSheet } from './AnswerSheet';
import { NewAnswerSheet } from './NewAnswerSheet';
import { useAskQuery } from './queries';
import { Question } from './Question';

function LinkedAsk({ linked, code, typed }) {
  const { t } = useTranslation('asks');
  const [isAnswering, setAnswering] = useState(true);
  const path = `/asks/${linked.id}`;
  const [isKnown] = useState(linked.isOwn || (linked.wasAsked && !typed));
  if (isKnown) return <Redirect href={path} />;

  const ask = {
    ...linked,
    code,
    author: { displayName: linked.authorFirstName },
    asksToConnect: !linked.inCircle,
  };
  function onSent() {
    forgetHandover(`/ask/${code}`);
    router.replace(path);
  }
  const sheet = { ask, onSent, onClose: () => setAnswering(false) };
  return (
    <Card className="gap-3">
      <Question ask={ask} />
      <Button title={t('answer.action')} onPress={() => setAnswering(true)} />
      {isAnswering &&
        (typed ? <NewAnswerSheet typed={typed} {...sheet} /> : <AnswerSheet {...sheet} />)}
    </Card>
  );
}

/** Where an ask's link leads once its visitor is signed in, with what they typed on its page. */
export function AskLinkScreen() {
  const { t } = useTranslation('asks');
  const { code } = useLocalSearchParams();
  const query = useAskQuery(`/ask-links/${encodeURIComponent(code)}`);
  const handover = useHandover(`/ask/${code}`);
  return (
    <Screen scroll back title={t('screenTitle')}>
      <QueryState query={query}>
        {(linked) =>
          !handover.isPending && <LinkedAsk linked={linked} code={code} typed={handover.data} />
        }
      </QueryState>
    </Screen>
  );
}

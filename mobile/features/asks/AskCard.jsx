import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Badge, Button, Card, Tappable } from '#mobile/components';
import { answerAsk, showAsk } from './open';
import { Question } from './Question';

function Standing({ ask: { isOwn, state, answerCount, newAnswerCount } }) {
  const { t } = useTranslation('asks');
  return (
    <>
      {newAnswerCount > 0 ? (
        <Badge tone="onBrand">{t('newAnswers', { count: newAnswerCount })}</Badge>
      ) : (
        isOwn && <Badge tone="secondary">{t('answers', { count: answerCount })}</Badge>
      )}
      {!isOwn && answerCount > 0 && (
        <Badge tone="success" icon="checkmark">
          {t('answered')}
        </Badge>
      )}
      {state === 'closed' && <Badge tone="secondary">{t('closed')}</Badge>}
    </>
  );
}

export function AskCard({ ask }) {
  const { t } = useTranslation('asks');
  const isWaiting = !ask.isOwn && ask.state === 'open' && ask.answerCount === 0;
  return (
    <Card padded={false} testID="ask-card">
      <Tappable onPress={() => showAsk(ask)} className="p-3">
        <Question ask={ask} lines={4}>
          <Standing ask={ask} />
        </Question>
      </Tappable>
      {isWaiting && (
        <View className="px-3 pb-3">
          <Button
            small
            title={t('answer.action')}
            label={t('answer.title', { name: ask.author.displayName })}
            onPress={() => answerAsk(ask)}
          />
        </View>
      )}
    </Card>
  );
}

import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { answerLineInput } from '#rules/input/ask.js';
import { limits } from '#rules/limits.js';
import { Badge, Button, QueryState, SettingsRow, Sheet, Skeleton, Text } from '#mobile/components';
import { FormField } from '#mobile/components/TextField';
import { categoryName } from '#mobile/entities/category/category';
import { SafetyButton } from '#mobile/features/safety/SafetyMenu';
import { useZodForm } from '#mobile/hooks/useZodForm';
import { NameRow } from './NameRow';
import { NewAnswerSheet } from './NewAnswerSheet';
import { useAskQuery } from './queries';
import { Question } from './Question';
import { SendFooter } from './SendFooter';
import { useAnswering } from './useAnswering';

function Choices({ title, choices, disabled, onPick }) {
  const { t } = useTranslation('asks');
  if (choices.length === 0) return null;
  return (
    <View>
      <Text variant="label">{title}</Text>
      {choices.map((choice) => {
        const { recommendationId, referralId, name, photoUrl, category, verified, sent } = choice;
        return (
          <NameRow
            key={recommendationId ?? referralId}
            name={name}
            photoUrl={photoUrl}
            text={[categoryName(category), !verified && t('answer.passedOnOnly')]
              .filter(Boolean)
              .join(' · ')}
            label={t(sent ? 'answer.sentName' : 'answer.sendName', { name })}
            disabled={sent || disabled}
            onPress={() => onPick({ recommendationId, referralId })}
          >
            <Badge
              tone={sent ? 'success' : 'onBrand'}
              icon={sent ? 'checkmark' : 'paper-plane'}
              className="px-3 py-2"
            >
              {t(sent ? 'answer.isSent' : 'answer.send')}
            </Badge>
          </NameRow>
        );
      })}
    </View>
  );
}

/** A tap on one of the user's own people sends the answer. `onSent` follows any answer. */
export function AnswerSheet({ ask, onSent, onClose }) {
  const { t } = useTranslation('asks');
  const { name, send, hide } = useAnswering(ask, onSent);
  const choices = useAskQuery(`${ask.code ? `/ask-links/${ask.code}` : `/asks/${ask.id}`}/choices`);
  const { control, formState, getValues, submit } = useZodForm(answerLineInput, {
    defaultValues: { text: '' },
  });
  const [isAdding, setAdding] = useState(false);
  const [showsAll, setShowsAll] = useState(false);
  const finishWith = (action) => submit((values) => action(values).then(onClose))();

  if (isAdding) {
    return <NewAnswerSheet ask={ask} typed={getValues()} onSent={onSent} onClose={onClose} />;
  }

  const all = choices.data?.items ?? [];
  const others = all.filter(({ matches }) => !matches);
  const list = {
    disabled: formState.isSubmitting,
    onPick: (choice) => finishWith((values) => send({ ...choice, ...values })),
  };
  const leave =
    ask.code || ask.answerCount > 0
      ? { title: t('common:close'), onPress: onClose }
      : { title: t('answer.nobody'), onPress: () => finishWith(hide) };
  return (
    <Sheet
      title={t('answer.title', { name })}
      dirty={formState.isDirty}
      action={
        !ask.code && (
          <SafetyButton
            person={ask.author}
            content={{ kind: 'ask', id: ask.id }}
            onBlocked={onClose}
          />
        )
      }
      footer={<SendFooter control={control} button={{ variant: 'grey', ...leave }} />}
      onClose={onClose}
    >
      <View className="rounded-control bg-fill p-3">
        <Question ask={ask} />
      </View>
      <FormField
        control={control}
        name="text"
        label={t('answer.line', { name })}
        hint={t(ask.asksToConnect ? 'answer.connects' : 'answer.private', { name })}
        max={limits.answerText}
      />
      <QueryState query={choices} skeleton={<Skeleton rows={1} />}>
        {() => (
          <Choices
            title={t('answer.matching')}
            choices={all.filter(({ matches }) => matches)}
            {...list}
          />
        )}
      </QueryState>
      <SettingsRow
        flat
        icon="person-add"
        title={t('answer.someoneNew')}
        text={t('answer.someoneNewHint')}
        onPress={() => setAdding(true)}
      />
      {showsAll || (!ask.category && others.length === all.length) ? (
        <Choices title={t('answer.others')} choices={others} {...list} />
      ) : (
        others.length > 0 && (
          <Button
            small
            variant="plain"
            title={t('answer.showOthers')}
            onPress={() => setShowsAll(true)}
          />
        )
      )}
    </Sheet>
  );
}

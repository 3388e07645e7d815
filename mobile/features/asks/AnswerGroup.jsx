import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button, Card, Tappable, Text } from '#mobile/components';
import { CallButton } from '#mobile/entities/professional/CallButton';
import { ProfessionalSummary } from '#mobile/entities/professional/ProfessionalSummary';
import { useOpenProfile } from '#mobile/entities/professional/queries';
import { ReachButton } from '#mobile/entities/referral/ReachButton';
import { ReferredSummary } from '#mobile/entities/referral/ReferredSummary';
import { SaveButton } from '#mobile/entities/saved/SaveButton';
import { useOpenConversation } from '#mobile/features/chat/useOpenConversation';
import { contactTexts } from '#mobile/features/referrals/contact-text.js';
import { SaveCopyButton } from '#mobile/features/referrals/ReferralCard';
import { newId } from '#mobile/platform/ids';
import { useAccount } from '#mobile/platform/session';
import { AnswerRow } from './AnswerRow';
import { CONTACTED } from './contact-delivery';

const action = { small: true, className: 'grow' };

function ProfileActions({ professional, onContact }) {
  const { t } = useTranslation('asks');
  const conversation = useOpenConversation();

  function write() {
    onContact('message');
    conversation.open({ professional });
  }

  return (
    <>
      <Button
        icon="chatbubble"
        title={t('row.message')}
        label={t('row.messageName', { name: professional.displayName })}
        loading={conversation.opening}
        onPress={write}
        {...action}
      />
      <CallButton
        labelled
        variant="outlined"
        professional={professional}
        onCall={() => onContact('call')}
        {...action}
      />
      <SaveButton labelled professional={professional} {...action} />
    </>
  );
}

/** A professional, with everyone who named them. `freshIds` are the answers new on this visit. */
export function AnswerGroup({ answers, isAsker, freshIds }) {
  const { t } = useTranslation('asks');
  const { id: userId, outbox } = useAccount();
  const openProfile = useOpenProfile();
  // A friend's name for someone goes before a stranger's.
  const { id, professional, referral } = answers.find(({ inCircle }) => inCircle) ?? answers[0];
  const onContact = (by) =>
    void outbox.add({ id: newId(), kind: CONTACTED, payload: { id, by } }).catch(() => {});
  return (
    <Card
      padded={false}
      role="group"
      aria-label={professional?.displayName ?? referral.name}
      className="gap-3 p-3"
    >
      {professional ? (
        <Tappable onPress={() => openProfile(professional)}>
          <ProfessionalSummary professional={professional} />
        </Tappable>
      ) : (
        <View className="flex-row">
          <ReferredSummary size={48} referral={referral} facts={[t('referrals:section.title')]}>
            <Text selectable variant="secondary" tone="body" className="max-w-full">
              {contactTexts(referral).join(' · ')}
            </Text>
          </ReferredSummary>
        </View>
      )}
      <View className="-mb-2">
        {answers.map((answer) => (
          <AnswerRow
            key={answer.id}
            answer={answer}
            isOwn={!isAsker}
            isNew={freshIds.includes(answer.id)}
          />
        ))}
      </View>
      {isAsker && professional?.userId !== userId && (
        <View className="flex-row flex-wrap gap-2">
          {professional ? (
            <ProfileActions professional={professional} onContact={onContact} />
          ) : (
            <>
              <ReachButton referral={referral} onReach={() => onContact('call')} {...action} />
              <SaveCopyButton referral={referral} {...action} />
            </>
          )}
        </View>
      )}
    </Card>
  );
}

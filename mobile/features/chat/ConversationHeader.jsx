import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Avatar, Header, Tappable, Text } from '#mobile/components';
import { HEADER_TEXT_SCALE } from '#mobile/constants/text-scale';
import { categoryName } from '#mobile/entities/category/category';
import { CallButton } from '#mobile/entities/professional/CallButton';
import { SafetyButton } from '#mobile/features/safety/SafetyMenu';
import { useNarrow } from '#mobile/hooks/useNarrow';
import { hasProfile, isNameless, nameOf } from './wording';

function Identity({ conversation }) {
  const { t } = useTranslation('chat');
  const { other, category, closed, professionalId } = conversation;
  const name = nameOf(conversation);
  const isNarrow = useNarrow();
  const fit = { numberOfLines: isNarrow ? 2 : 1, maxFontSizeMultiplier: HEADER_TEXT_SCALE };
  const content = (
    <>
      {!isNarrow && (
        <Avatar name={isNameless(conversation) ? null : name} photoUrl={other.photoUrl} size={44} />
      )}
      <View className="flex-1">
        <Text variant="heading" aria-level={1} {...fit}>
          {name}
        </Text>
        {closed ? null : (
          <Text variant="secondary" {...fit}>
            {hasProfile(conversation) ? categoryName(category) : t('client')}
          </Text>
        )}
      </View>
    </>
  );
  const row = 'min-h-touch flex-row items-center gap-3';
  if (!hasProfile(conversation)) return <View className={row}>{content}</View>;
  return (
    <Tappable
      role="link"
      accessibilityHint={t('viewProfile', { name })}
      onPress={() => router.navigate(`/pro/${professionalId}`)}
      className={row}
    >
      {content}
    </Tappable>
  );
}

export function ConversationHeader({ conversation }) {
  const { t } = useTranslation('chat');
  const { other, phone } = conversation;
  const actions = (
    <>
      <CallButton professional={{ ...other, phone }} />
      <SafetyButton
        person={other}
        look={{ icon: 'ellipsis-vertical', label: t('options') }}
        rows={() => <Text variant="secondary">{t('reportHint')}</Text>}
      />
    </>
  );
  return (
    <Header
      back
      title={<Identity conversation={conversation} />}
      actions={conversation.closed ? null : actions}
    />
  );
}

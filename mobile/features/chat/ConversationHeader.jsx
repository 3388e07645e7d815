import { router } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Avatar, Header, IconButton, SettingsRow, Sheet, Tappable, Text } from '#mobile/components';
import { categoryName } from '#mobile/entities/category/category';
import { useBlock } from '#mobile/features/safety/useBlock';
import { nameOf } from './wording';

function Identity({ conversation }) {
  const { t } = useTranslation('chat');
  const { other, role, category, closed, professionalId } = conversation;
  const name = nameOf(conversation);
  const hasProfile = role === 'seeker' && category !== null;
  const content = (
    <>
      <Avatar name={closed === 'deleted' ? null : name} photoUrl={other.photoUrl} size={44} />
      <View className="flex-1">
        <Text variant="heading" aria-level={1} numberOfLines={1}>
          {name}
        </Text>
        {closed ? null : (
          <Text variant="secondary" numberOfLines={1}>
            {hasProfile ? categoryName(category) : t('client')}
          </Text>
        )}
      </View>
    </>
  );
  const row = 'flex-row items-center gap-3';
  if (!hasProfile) return <View className={row}>{content}</View>;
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
  const { block } = useBlock();
  const [menuOpen, setMenuOpen] = useState(false);
  const closeMenu = () => setMenuOpen(false);
  const menuButton = (
    <IconButton icon="ellipsis-vertical" label={t('options')} onPress={() => setMenuOpen(true)} />
  );
  return (
    <>
      <Header
        back
        title={<Identity conversation={conversation} />}
        actions={conversation.closed ? null : menuButton}
      />
      <Sheet visible={menuOpen} title={nameOf(conversation)} onClose={closeMenu}>
        <SettingsRow
          flat
          danger
          icon="ban-outline"
          title={t('safety:block.action')}
          onPress={() => block(conversation.other).then(closeMenu)}
        />
        <Text variant="secondary">{t('reportHint')}</Text>
      </Sheet>
    </>
  );
}

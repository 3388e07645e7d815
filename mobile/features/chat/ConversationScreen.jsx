import { useLocalSearchParams, useNavigation } from 'expo-router';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Bone, ErrorState, Screen, Skeleton } from '#mobile/components';
import { hasUsableData } from '#mobile/components/QueryState';
import { Composer } from './Composer';
import { ConversationHeader } from './ConversationHeader';
import { MessageList } from './MessageList';
import { useConversation, useTranscript } from './queries';
import { isUnopened } from './unopened';

const bubbles = (
  <View className="w-full max-w-content flex-1 self-center p-4">
    <Skeleton>
      <Bone className="h-14 w-3/5" />
      <Bone className="h-14 w-1/2 self-end" />
      <Bone className="h-20 w-2/3" />
    </Skeleton>
  </View>
);

function Conversation({ id }) {
  const { t } = useTranslation();
  const details = useConversation(id);
  const transcript = useTranscript(id);

  const navigation = useNavigation();
  const openedId = details.data?.id ?? id;
  useEffect(() => {
    if (openedId !== id) navigation.setParams({ id: openedId });
  }, [navigation, id, openedId]);

  // A stand-in stays through a refusal, so that what was written in it can be read and removed.
  if (!(isUnopened(id) ? details.data : hasUsableData(details))) {
    return (
      <Screen back title={t('tabs.chats')}>
        {details.error ? <ErrorState error={details.error} onRetry={details.refetch} /> : bubbles}
      </Screen>
    );
  }

  const conversation = details.data;
  // Without its history, a conversation still shows and takes what waits to be sent.
  const loading = transcript.query.data === undefined && transcript.query.errorUpdateCount === 0;
  return (
    <Screen fullWidth header={<ConversationHeader conversation={conversation} />}>
      <View className="flex-1 border-t border-line bg-conversation">
        {loading ? bubbles : <MessageList conversation={conversation} {...transcript} />}
      </View>
      <Composer conversation={conversation} />
    </Screen>
  );
}

export function ConversationScreen() {
  const { id } = useLocalSearchParams();
  return <Conversation key={id} id={id} />;
}

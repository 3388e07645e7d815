import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, TextInput, View } from 'react-native';
import { textLength } from '#rules/input/text.js';
import { limits } from '#rules/limits.js';
import { Chip, IconButton, Notice } from '#mobile/components';
import { FieldError } from '#mobile/components/TextField';
import { AttachSheet } from '#mobile/features/media/AttachSheet';
import { useBottomInset } from '#mobile/hooks/useBottomInset';
import { useColors } from '#mobile/hooks/useColors';
import { useAccount } from '#mobile/platform/session';
import { toastError } from '#mobile/platform/toast';
import { useDraft } from './drafts';
import { QuoteSheet } from './QuoteSheet';
import { queueFile, queueText } from './sending';

/** In a browser the field needs telling to grow, and Enter sends unless it confirms an IME's word. */
const inBrowser = (send) =>
  Platform.OS === 'web' && {
    rows: 1,
    style: { fieldSizing: 'content', outlineStyle: 'none' },
    onKeyPress(event) {
      if (event.key !== 'Enter' || event.shiftKey || event.nativeEvent.isComposing) return;
      event.preventDefault();
      send();
    },
  };

function MessageField({ conversation, onAttach }) {
  const { t } = useTranslation('chat');
  const account = useAccount();
  const colors = useColors();
  const [text, setText] = useDraft(conversation.id);
  const [focused, setFocused] = useState(false);
  const length = textLength(text);
  const excess = length - limits.message;
  const sendable = length > 0 && excess <= 0;

  async function send() {
    if (!sendable) return;
    setText('');
    try {
      await queueText(account, conversation, text.trim());
    } catch (error) {
      setText(text);
      toastError(error);
    }
  }

  return (
    <>
      <FieldError message={excess > 0 && t('tooLong', { count: excess, max: limits.message })} />
      <View
        className={`flex-row items-end rounded-[28px] border bg-fill p-1 ${focused ? 'border-brand' : 'border-line'}`}
      >
        <IconButton icon="attach" variant="plain" label={t('media:attach')} onPress={onAttach} />
        <TextInput
          multiline
          aria-label={t('message')}
          placeholder={t('placeholder')}
          placeholderTextColor={colors.secondary}
          value={text}
          onChangeText={setText}
          onFocus={() => setFocused(true)}
          onBlur={() => setFocused(false)}
          className="max-h-32 min-h-touch flex-1 px-1 py-[11px] text-size-body text-heading"
          {...inBrowser(send)}
        />
        <IconButton
          icon="send"
          variant="filled"
          label={t('send')}
          disabled={!sendable}
          onPress={send}
        />
      </View>
    </>
  );
}

export function Composer({ conversation }) {
  const { t } = useTranslation('chat');
  const account = useAccount();
  const bottom = useBottomInset();
  const [sheet, setSheet] = useState(null);
  const closeSheet = () => setSheet(null);
  const { closed, role } = conversation;

  return (
    <View className="items-center border-t border-line bg-card" style={{ paddingBottom: bottom }}>
      <View className="w-full max-w-content gap-1 px-3 py-2">
        {!closed && role === 'professional' && (
          <View className="flex-row">
            <Chip
              icon="receipt-outline"
              title={t('quote.send')}
              onPress={() => setSheet('quote')}
            />
          </View>
        )}
        {closed ? (
          <Notice icon="lock-closed" text={t(`closed.${closed}`)} />
        ) : (
          <MessageField conversation={conversation} onAttach={() => setSheet('attach')} />
        )}
      </View>
      {sheet === 'attach' && (
        <AttachSheet
          onFile={(file) => queueFile(account, conversation, file)}
          onClose={closeSheet}
        />
      )}
      {sheet === 'quote' && <QuoteSheet conversation={conversation} onClose={closeSheet} />}
    </View>
  );
}

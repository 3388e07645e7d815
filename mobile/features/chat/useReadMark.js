import { focusManager } from '@tanstack/react-query';
import { useIsFocused } from 'expo-router';
import { useEffect } from 'react';
import { events } from '#rules/events.js';
import { onForeground } from '#mobile/platform/reachability';
import { useAccount } from '#mobile/platform/session';
import { syncedSeq } from './transcript.js';

/** Marks the transcript as read whenever the user has it in front of them. */
export function useReadMark({ id: conversationId, readSeq }, transcript) {
  const { id: myId, socket } = useAccount();
  const focused = useIsFocused();
  const seq = syncedSeq(transcript);
  const unread = transcript.messages.some(
    (message) => message.seq > readSeq && message.senderId !== myId,
  );

  useEffect(() => {
    if (!unread || !focused) return;
    const report = () =>
      focusManager.isFocused() && socket.emit(events.read, { conversationId, seq });
    report();
    socket.on('connect', report);
    const stopWatching = onForeground(report);
    return () => {
      socket.off('connect', report);
      stopWatching();
    };
  }, [socket, conversationId, seq, unread, focused]);
}

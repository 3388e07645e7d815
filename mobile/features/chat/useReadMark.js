import { focusManager } from '@tanstack/react-query';
import { useIsFocused } from 'expo-router';
import { useEffect } from 'react';
import { events } from '#rules/events.js';
import { onForeground } from '#mobile/platform/reachability';
import { useAccount } from '#mobile/platform/session';
import { syncedSeq } from './transcript.js';

/** Marks the transcript as read while the user has its end in front of them. Counts the unread. */
export function useReadMark({ id: conversationId, readSeq }, transcript, isAtEnd) {
  const { id: myId, socket } = useAccount();
  const focused = useIsFocused();
  const seq = syncedSeq(transcript);
  const { length: unreadCount } = transcript.messages.filter(
    (message) => message.seq > readSeq && message.senderId !== myId,
  );
  const isReading = unreadCount > 0 && focused && isAtEnd;

  useEffect(() => {
    if (!isReading) return;
    const report = () =>
      focusManager.isFocused() && socket.emit(events.read, { conversationId, seq });
    report();
    socket.on('connect', report);
    const stopWatching = onForeground(report);
    return () => {
      socket.off('connect', report);
      stopWatching();
    };
  }, [socket, conversationId, seq, isReading]);

  return unreadCount;
}

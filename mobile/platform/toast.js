import { create } from 'zustand';
import { errorMessage } from './api-error';

export const useToasts = create(() => ({ toasts: [] }));

let serial = 0;

const keepOnly = (isKept, ...added) =>
  useToasts.setState(({ toasts }) => ({ toasts: [...toasts.filter(isKept), ...added] }));

/**
 * Replaces the message before it, but never one that offers Undo. An `action` of `{ title, run }` is
 * a next step that may be missed. Returns the way to dismiss it.
 */
export function toast(message, { onUndo, action } = {}) {
  const id = ++serial;
  const dismiss = () => keepOnly((other) => other.id !== id);
  keepOnly((other) => other.onUndo, { id, message, onUndo, action, dismiss });
  return dismiss;
}

export const toastError = (error) => void toast(errorMessage(error));

export const dismissToasts = () => keepOnly(() => false);

import { create } from 'zustand';
import { errorMessage } from './api-error';

export const useToast = create(() => ({ shown: null, serial: 0 }));

export const toast = (message, { onUndo } = {}) =>
  useToast.setState(({ serial }) => ({ shown: { message, onUndo }, serial: serial + 1 }));

export const toastError = (error) => toast(errorMessage(error));

export const dismissToast = () => useToast.setState({ shown: null });

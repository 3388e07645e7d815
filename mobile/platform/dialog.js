import { create } from 'zustand';

export const useDialog = create(() => ({ question: null }));

/** Asks `{ title, message, confirmLabel, cancelLabel, destructive }`; resolves true or false. */
export function confirm(question) {
  useDialog.getState().question?.answer(false);
  return new Promise((resolve) => {
    const answer = (agreed) => {
      useDialog.setState({ question: null });
      resolve(agreed);
    };
    useDialog.setState({ question: { ...question, answer } });
  });
}

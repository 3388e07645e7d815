import { create } from 'zustand';

// The sheets about referrals are mounted once, at the root. So any screen can open one, a list may
// reuse the row that did, and a browser loads their forms only when one is wanted.

export const useReferralSheet = create(() => ({ name: null, props: {} }));

export const openReferralSheet = (name, props = {}) => useReferralSheet.setState({ name, props });

export const closeReferralSheet = () => openReferralSheet(null);

/** "Add someone I trust". `initial` may hold `name`, `category` and `shared`. */
export const addReferral = (initial) => openReferralSheet('edit', { initial });

import { create } from 'zustand';

// Some sheets are mounted once, at the root. So any screen can open one, a list may reuse the row
// that did, and a browser loads their forms only when one is wanted.

export const useOpenSheet = create(() => ({ name: null, props: {} }));

/** `name` is one of those in features/shell/RootSheets.jsx. */
export const openSheet = (name, props = {}) => useOpenSheet.setState({ name, props });

export const closeSheet = () => openSheet(null);

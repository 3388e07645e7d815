// The web app comes from the server itself, so it is never too old for it.
export const UpdateGate = ({ children }) => children;

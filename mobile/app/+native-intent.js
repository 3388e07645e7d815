// Shared links are web addresses: a screen under /app, or a public profile under /p. Handed to the
// phone app, they name its screens.
export const redirectSystemPath = ({ path }) =>
  path
    .replace(/^(?:https?:\/\/[^/]+|goodword:\/)?\/app(?:\/|$)/, '/')
    .replace(/^(?:https?:\/\/[^/]+|goodword:\/)?\/p\//, '/pro/');

// Shared links are web addresses under /app. Handed to the phone app, they name the same screens.
export const redirectSystemPath = ({ path }) =>
  path.replace(/^(?:https?:\/\/[^/]+|goodword:\/)?\/app(?:\/|$)/, '/');

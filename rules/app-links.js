/** The phone app's id in both stores. */
export const APP_ID = 'app.goodword';

/** The server's addresses that open the phone app, where it is installed. */
export const appLinkPrefixes = ['/app/', '/p/', '/invite/', '/claim/', '/recommend/', '/ask/'];

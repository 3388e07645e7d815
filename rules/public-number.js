// Apart from links.js, which would bring the world's dialling plans to every screen with a Call.

export const isPhoneLink = ({ kind }) => kind === 'phone';

/** The number that a profile publishes, in E.164, or null. It is the first phone among its links. */
export const publicNumber = (socialLinks = []) =>
  socialLinks.find(isPhoneLink)?.url.replace(/^tel:/, '') ?? null;

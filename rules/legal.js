/** The pages that the server has at /NAME, and the app links to. */
export const legalPages = ['privacy', 'terms', 'contact'];

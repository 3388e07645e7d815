/** What an operator's commands can ask for: `name: async (context, options) => JSON`. */
export const tasks = {};

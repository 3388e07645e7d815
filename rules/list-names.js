const sameName = (a, b) => a.toLocaleLowerCase() === b.toLocaleLowerCase();

export const listNamed = (lists, name) => lists.find((list) => sameName(list.name, name));

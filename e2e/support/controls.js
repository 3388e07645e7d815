const byRole = (role) => (scope, name) =>
  scope.getByRole(role, { name, exact: typeof name === 'string' });

export const button = byRole('button');
export const field = byRole('textbox');

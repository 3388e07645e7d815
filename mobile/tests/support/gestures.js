import { fireEvent, screen } from '@testing-library/react-native';

/** Does not wait for the handler, which may itself be waiting for the next press. */
export async function press(name, role = 'button') {
  fireEvent.press(await screen.findByRole(role, { name }));
}

export const type = async (label, text) =>
  fireEvent.changeText(await screen.findByLabelText(label), text);

import { fireEvent, screen } from '@testing-library/react-native';

/** Does not wait for the handler, which may itself be waiting for the next press. */
export async function press(name, role = 'button') {
  fireEvent.press(await screen.findByRole(role, { name }));
}

/** Two touches on one spot. */
export async function doubleTap(name) {
  const control = await screen.findByRole('button', { name });
  for (const timestamp of [0, 100]) {
    fireEvent.press(control, { nativeEvent: { pageX: 1, pageY: 1, timestamp } });
  }
}

export const type = async (label, text) =>
  fireEvent.changeText(await screen.findByLabelText(label), text);

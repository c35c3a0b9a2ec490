// Finds and presses the rendered app's buttons by their accessible names.

import { fireEvent, screen } from '@testing-library/react-native';

export const findButton = (name) => screen.findByRole('button', { name });

export async function pressButton(name) {
  fireEvent.press(await findButton(name));
}

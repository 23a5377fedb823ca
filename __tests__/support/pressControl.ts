import {screen, type userEvent} from '@testing-library/react-native';

/** Waits until the control exists and is enabled. */
export async function pressControl(
  user: ReturnType<typeof userEvent.setup>,
  role: string,
  name: string | RegExp,
) {
  await user.press(await screen.findByRole(role, {name, disabled: false}));
}

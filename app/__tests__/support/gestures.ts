import {fireEvent, screen} from '@testing-library/react-native';
import {wait} from './phone';

export async function press(name, role = 'button') {
  fireEvent.press(screen.getByRole(role, {name}));
  await wait(100);
}

export async function type(label, text) {
  fireEvent.changeText(screen.getByLabelText(label), text);
  await wait(0);
}

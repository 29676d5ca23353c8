import { fireEvent, screen } from '@testing-library/react-native';

/** The text input named `name`. A label beside it may carry the same name. */
export function getInput(name) {
  return screen.getAllByLabelText(name).find((element) => element.type === 'TextInput');
}

/** Pastes each text into the input that its key names. */
export function fillInputs(textsByName) {
  for (const [name, text] of Object.entries(textsByName)) {
    fireEvent.changeText(getInput(name), text);
  }
}

export function focusInput(name) {
  fireEvent(getInput(name), 'focus');
}

export function pressKeys(...names) {
  for (const name of names) fireEvent.press(screen.getByLabelText(name));
}

export function pressButton(label) {
  fireEvent.press(screen.getByText(label));
}

import {act, fireEvent, screen} from '@testing-library/react-native';

/** A sheet's button comes after a control of the screen that has the same label. */
export const pressTopmostControl = label =>
  act(async () => fireEvent.press(screen.getAllByLabelText(label).at(-1)));

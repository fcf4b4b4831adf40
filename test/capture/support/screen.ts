import {act, fireEvent, screen} from '@testing-library/react-native';

export const pressControl = label =>
  act(async () => fireEvent.press(screen.getAllByLabelText(label).at(-1)));

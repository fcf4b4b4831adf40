import type {FC} from 'react';
import {useWindowDimensions} from 'react-native';
import {clampNumber} from '../domain/geometry';
import {WireSphere} from './WireSphere';

const MIN_SIZE = 72;
const MAX_SIZE = 180;
/** The height that an empty state needs besides its mark, including the bars. */
const RESERVED_HEIGHT = 490;

/** The app's mark, which shrinks on a small phone to keep the buttons below it in view. */
export const EmptyStateMark: FC = () => {
  const {height} = useWindowDimensions();
  return (
    <WireSphere
      size={clampNumber(height - RESERVED_HEIGHT, MIN_SIZE, MAX_SIZE)}
    />
  );
};

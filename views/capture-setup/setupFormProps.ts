import type {ReactNode} from 'react';
import type {Lens} from '../../domain/capture/lens';

/** Each mode's form is a whole screen, because its footer depends on its values. */
export interface SetupFormProps {
  header: ReactNode;
  modeControl: ReactNode;
  lenses: Lens[];
}

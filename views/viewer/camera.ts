import type {DerivedValue} from 'react-native-reanimated';
import type {Point} from '../../domain/geometry';
import type {Matrix3} from '../../domain/matrix';
import type {GestureStep} from '../../domain/viewer/sphereView';

/** A view of a sphere or of a flat picture. Its functions are worklets. */
export interface Camera {
  /** From a world direction to the viewport. */
  viewMatrix: DerivedValue<Matrix3>;
  /** Follows a finger exactly. */
  moveView(step: GestureStep): void;
  /** Moves the picture by about `offset` points, when no finger is on it. */
  panView(offset: Point): void;
  /** Returns the scale by which a double tap zooms in, or back out. */
  getDoubleTapScale(): number;
}

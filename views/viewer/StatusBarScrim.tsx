import {LinearGradient, Rect} from '@shopify/react-native-skia';
import type {FC} from 'react';

const COLORS = ['rgba(0, 0, 0, 0.5)', 'rgba(0, 0, 0, 0.3)', 'transparent'];
const HEIGHT_FACTOR = 1.6;

/** Keeps the white status bar readable over a bright picture. */
export const StatusBarScrim: FC<{width: number; topInset: number}> = ({
  width,
  topInset,
}) =>
  topInset > 0 && (
    <Rect x={0} y={0} width={width} height={HEIGHT_FACTOR * topInset}>
      <LinearGradient
        start={{x: 0, y: 0}}
        end={{x: 0, y: HEIGHT_FACTOR * topInset}}
        colors={COLORS}
      />
    </Rect>
  );

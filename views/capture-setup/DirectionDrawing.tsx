import type {FC} from 'react';
import {StyleSheet, View, type ViewStyle} from 'react-native';
import {Icon, type IconName} from '../../components/icons/Icon';
import type {PlanarSurface} from '../../domain/capture/model';
import {
  getTravelVector,
  type PlanarPath,
} from '../../domain/capture/planarGrid';
import {SPACING, useTheme} from '../../helpers/theme';

/** A floor and a ceiling recede from the viewer. */
const SURFACE_TRANSFORMS: Record<PlanarSurface, ViewStyle['transform']> = {
  wall: [],
  floor: [{perspective: 80}, {rotateX: '38deg'}],
  ceiling: [{perspective: 80}, {rotateX: '-38deg'}],
};

interface Travel {
  arrow: IconName;
  flexDirection: ViewStyle['flexDirection'];
}

const describeTravel = (path: PlanarPath): Travel => {
  const {x, y} = getTravelVector(path);
  if (x !== 0) {
    return x > 0
      ? {arrow: 'arrow-right', flexDirection: 'row'}
      : {arrow: 'arrow-left', flexDirection: 'row-reverse'};
  }
  return y > 0
    ? {arrow: 'arrow-down', flexDirection: 'column'}
    : {arrow: 'arrow-up', flexDirection: 'column-reverse'};
};

interface DirectionDrawingProps {
  path: PlanarPath;
  isSelected: boolean;
}

/** The surface, with the phone at its start and an arrow along the path. */
export const DirectionDrawing: FC<DirectionDrawingProps> = ({
  path,
  isSelected,
}) => {
  const {colors} = useTheme();
  const color = isSelected ? 'accent' : 'secondaryText';
  const {arrow, flexDirection} = describeTravel(path);
  return (
    <View
      style={[
        styles.surface,
        {
          flexDirection,
          borderColor: isSelected ? colors.accent : colors.track,
          transform: SURFACE_TRANSFORMS[path.surface],
        },
      ]}>
      <View style={[styles.phone, {backgroundColor: colors[color]}]} />
      <Icon name={arrow} size={16} color={color} />
    </View>
  );
};

const styles = StyleSheet.create({
  surface: {
    width: 58,
    height: 42,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 2,
    marginBottom: SPACING.xs,
    borderWidth: 1.5,
    borderRadius: 6,
  },
  phone: {width: 9, height: 14, borderRadius: 2},
});

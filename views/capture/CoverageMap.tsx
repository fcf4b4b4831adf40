import {Canvas, Points} from '@shopify/react-native-skia';
import {memo, type FC} from 'react';
import {StyleSheet, View} from 'react-native';
import type {GridTarget} from '../../domain/capture/model';
import {isCaptured} from '../../domain/capture/targets';
import {useTranslate} from '../../helpers/locale';
import {RADII, SPACING, THEMES} from '../../helpers/theme';
import {layOutCoverageMap} from './coverageMapLayout';
import {messages} from './messages';

const MAP_SIZE = {width: 120, height: 56};
const NEXT_DOT_GROWTH = 2;
const {colors} = THEMES.dark;

interface CoverageMapProps {
  targets: GridTarget[];
  nextTargetId: string | null;
}

/** The whole grid, unrolled. */
export const CoverageMap: FC<CoverageMapProps> = memo(
  ({targets, nextTargetId}) => {
    const translate = useTranslate(messages);
    const {points, dotDiameter} = layOutCoverageMap(targets, MAP_SIZE);
    const renderDots = (
      isIncluded: (target: GridTarget) => boolean,
      color: string,
      diameter: number,
    ) => (
      <Points
        points={points.filter((_, index) => isIncluded(targets[index]))}
        mode="points"
        color={color}
        style="stroke"
        strokeCap="round"
        strokeWidth={diameter}
      />
    );
    return (
      <View
        accessible
        role="img"
        accessibilityLabel={translate('coverageMap')}
        style={styles.card}>
        <Canvas style={MAP_SIZE}>
          {renderDots(
            target => !isCaptured(target),
            'rgba(255, 255, 255, 0.28)',
            dotDiameter,
          )}
          {renderDots(isCaptured, colors.accent, dotDiameter)}
          {renderDots(
            ({id}) => id === nextTargetId,
            colors.onOverlay,
            dotDiameter + NEXT_DOT_GROWTH,
          )}
        </Canvas>
      </View>
    );
  },
);

const styles = StyleSheet.create({
  card: {
    padding: SPACING.xs,
    borderWidth: 1,
    borderColor: colors.separator,
    borderRadius: RADII.m,
    backgroundColor: colors.overlay,
  },
});

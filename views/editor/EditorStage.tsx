import {Canvas, Group} from '@shopify/react-native-skia';
import {useState, type FC} from 'react';
import {StyleSheet, View} from 'react-native';
import {GestureDetector} from 'react-native-gesture-handler';
import Animated, {
  useAnimatedStyle,
  useDerivedValue,
  withTiming,
  type DerivedValue,
} from 'react-native-reanimated';
import {Chip} from '../../components/Chip';
import {useViewport} from '../../components/layout/useViewport';
import {Text} from '../../components/Text';
import {Touchable} from '../../components/Touchable';
import {getCrop, measureCrop} from '../../domain/editor/crop';
import {hasCornerHandles, type Tool} from '../../domain/editor/handles';
import {transformRect} from '../../domain/matrix';
import type {PanoramaGeometry, PlaneRect} from '../../domain/panorama';
import {useFormatters, useTranslate} from '../../helpers/locale';
import {DURATIONS_MS, SPACING} from '../../helpers/theme';
import {AccessibleCorners, AccessibleCropEdges} from './AccessibleHandles';
import {CornerHandles} from './CornerHandles';
import {CropOverlay} from './CropOverlay';
import {EditedPicture, type LoadedPreview} from './EditedPicture';
import {messages} from './messages';
import type {EditDraft} from './useEditDraft';
import {useReadout, type LiveEdit} from './useLiveEdit';
import {useStageGestures} from './useStageGestures';

const THIRDS_OPACITY = 0.6;

interface SizeReadoutProps {
  crop: DerivedValue<PlaneRect>;
  initialCrop: PlaneRect;
  source: PanoramaGeometry;
}

const SizeReadout: FC<SizeReadoutProps> = ({crop, initialCrop, source}) => {
  const {formatPixelSize, formatFieldOfView} = useFormatters();
  const size = measureCrop(useReadout(crop, initialCrop), source);
  return (
    <Text variant="secondary" color="secondaryText" isTabular isCentered>
      {source.projection === 'planar'
        ? formatPixelSize(size)
        : `${formatPixelSize(size)} · ${formatFieldOfView(size)}`}
    </Text>
  );
};

interface EditorStageProps {
  preview: LoadedPreview;
  /** The middle exposure of an HDR result, once it has loaded. */
  comparison: LoadedPreview | null;
  draft: EditDraft;
  live: LiveEdit;
  tool: Tool;
  /** True while the ruler is dragged, when the thirds help to level. */
  isAdjusting: DerivedValue<boolean>;
}

/** The live preview with its handles and its size. */
export const EditorStage: FC<EditorStageProps> = ({
  preview,
  comparison,
  draft,
  live,
  tool,
  isAdjusting,
}) => {
  const {source} = preview;
  const translate = useTranslate(messages);
  const {viewport, onLayout} = useViewport();
  const [isHeld, setIsHeld] = useState(false);
  const {gesture, viewMatrix, handleDrag} = useStageGestures({
    live,
    source,
    viewport,
    tool,
    adjust: draft.adjust,
    setCrop: draft.setCrop,
    onHoldChange: setIsHeld,
  });

  const screenCrop = useDerivedValue(() =>
    transformRect(viewMatrix.get(), live.crop.get()),
  );
  const screenLimits = useDerivedValue(() =>
    transformRect(viewMatrix.get(), live.limits.get()),
  );
  const pictureClip = useDerivedValue(() => {
    const {left, top, width, height} = screenLimits.get();
    return {x: left, y: top, width, height};
  });
  const thirdsOpacity = useDerivedValue<number>(() =>
    withTiming(handleDrag.get() || isAdjusting.get() ? THIRDS_OPACITY : 0, {
      duration: DURATIONS_MS.fade,
    }),
  );
  const captionStyle = useAnimatedStyle(() => {
    const {top, height} = screenLimits.get();
    const gap = viewport.height - (top + height) - SPACING.l;
    return {transform: [{translateY: -Math.max(0, gap)}]};
  });
  const showsCorners = hasCornerHandles(tool, source);

  return (
    <View style={styles.fill}>
      <GestureDetector gesture={gesture}>
        <View testID="editor-stage" onLayout={onLayout} style={styles.fill}>
          <View
            accessible
            role="img"
            accessibilityLabel={translate('preview')}
            style={styles.fill}>
            <Canvas colorSpace="srgb" style={styles.fill}>
              <Group clip={pictureClip}>
                <EditedPicture
                  preview={(isHeld && comparison) || preview}
                  edit={live.edit}
                  viewMatrix={viewMatrix}
                />
              </Group>
              <CropOverlay
                crop={screenCrop}
                thirdsOpacity={thirdsOpacity}
                hasBrackets={!showsCorners}
              />
              {showsCorners && (
                <CornerHandles
                  preview={preview}
                  edit={live.edit}
                  viewMatrix={viewMatrix}
                  handleDrag={handleDrag}
                  viewport={viewport}
                />
              )}
            </Canvas>
          </View>
          {showsCorners && <AccessibleCorners draft={draft} source={source} />}
          {tool === 'crop' && (
            <AccessibleCropEdges draft={draft} source={source} />
          )}
        </View>
      </GestureDetector>
      <Animated.View style={[styles.caption, captionStyle]}>
        <SizeReadout
          crop={live.crop}
          initialCrop={getCrop(draft.edit, source)}
          source={source}
        />
        {comparison && (
          <Touchable
            accessibilityLabel={translate('compareHint')}
            hitSlop={SPACING.m}
            onPressIn={() => setIsHeld(true)}
            onPressOut={() => setIsHeld(false)}>
            <Chip
              tone={isHeld ? 'accent' : 'neutral'}
              label={translate(isHeld ? 'middleExposure' : 'compareHint')}
            />
          </Touchable>
        )}
      </Animated.View>
    </View>
  );
};

const styles = StyleSheet.create({
  fill: {flex: 1},
  caption: {
    alignItems: 'center',
    gap: SPACING.s,
    paddingBottom: SPACING.xs,
    alignSelf: 'center',
  },
});

import type {FC} from 'react';
import {StyleSheet, View} from 'react-native';
import Animated, {
  FadeIn,
  useAnimatedStyle,
  withTiming,
} from 'react-native-reanimated';
import {FileImage} from '../../components/FileImage';
import type {Frame} from '../../domain/project';
import {useTranslate} from '../../helpers/locale';
import {
  createThemedStyles,
  DURATIONS_MS,
  RADII,
  THEMES,
} from '../../helpers/theme';
import {messages} from './messages';

const MAX_FRAME_COUNT = 6;

interface FormingPanoramaProps {
  /** Stand in until there is a preview. */
  frames: Frame[];
  previewPath: string | null;
  renderedFraction: number;
}

/** The panorama, uncovered from the top as its rows are rendered. */
export const FormingPanorama: FC<FormingPanoramaProps> = ({
  frames,
  previewPath,
  renderedFraction,
}) => {
  const styles = useStyles();
  const translate = useTranslate(messages);
  const coveredFraction = previewPath ? 1 - renderedFraction : 1;
  const coverStyle = useAnimatedStyle(() => ({
    height: withTiming(`${100 * coveredFraction}%`, {
      duration: DURATIONS_MS.fade,
    }),
  }));
  return (
    <View
      accessible
      role="img"
      accessibilityLabel={translate('formingPanorama')}
      style={styles.frame}>
      {previewPath ? (
        <Animated.View
          key={previewPath}
          entering={FadeIn.duration(DURATIONS_MS.fade)}
          style={StyleSheet.absoluteFill}>
          <FileImage
            path={previewPath}
            resizeMode="contain"
            style={styles.image}
          />
        </Animated.View>
      ) : (
        frames
          .slice(0, MAX_FRAME_COUNT)
          .map(({id, thumbnailPath}) => (
            <FileImage key={id} path={thumbnailPath} style={styles.image} />
          ))
      )}
      <Animated.View
        style={[styles.cover, !!previewPath && styles.renderEdge, coverStyle]}
      />
    </View>
  );
};

const useStyles = createThemedStyles(({colors}) => ({
  frame: {
    aspectRatio: 2,
    flexDirection: 'row',
    gap: 2,
    borderRadius: RADII.l,
    backgroundColor: THEMES.dark.colors.surface,
    overflow: 'hidden',
  },
  image: {flex: 1, height: '100%'},
  cover: {
    position: 'absolute',
    left: 0,
    right: 0,
    bottom: 0,
    backgroundColor: colors.overlay,
  },
  renderEdge: {borderTopWidth: 1, borderColor: colors.accent},
}));

import {useEffect, useState, type FC, type ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import Animated, {useAnimatedStyle, withTiming} from 'react-native-reanimated';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {IconButton} from '../../components/icons/IconButton';
import {useIsLandscape} from '../../components/layout/useViewport';
import {useShowToast} from '../../components/overlays/Toast';
import {Text} from '../../components/Text';
import {countMegapixels} from '../../domain/geometry';
import {useFormatters, useTranslate} from '../../helpers/locale';
import {useNavigator} from '../../helpers/navigation';
import {
  createThemedStyles,
  DURATIONS_MS,
  MIN_TOUCH_SIZE,
  RADII,
  SPACING,
} from '../../helpers/theme';
import {useExclusiveAction} from '../../helpers/useExclusiveAction';
import {commonMessages} from '../../i18n/messages';
import {shareNamedFile} from '../../store/editor/exports';
import {useAppDispatch} from '../../store/hooks';
import {messages} from './messages';
import type {FadingControls} from './useFadingControls';
import type {ViewedPanorama} from './viewedPanorama';

const TitleRow: FC<{panorama: ViewedPanorama}> = ({panorama}) => {
  const styles = useStyles();
  const navigator = useNavigator();
  const dispatch = useAppDispatch();
  const showToast = useShowToast();
  const translate = useTranslate(messages);
  const translateCommon = useTranslate(commonMessages);
  const formatters = useFormatters();
  const {geometry} = panorama.tilePyramid;
  const extent =
    geometry.projection === 'planar'
      ? formatters.formatPixelSize(geometry)
      : formatters.formatFieldOfView(geometry);
  const sharePanorama = useExclusiveAction(() =>
    dispatch(shareNamedFile(panorama.path, panorama.name)).catch(() =>
      showToast({text: translate('shareFailed'), isError: true}),
    ),
  );

  return (
    <>
      <IconButton
        icon="left"
        variant="overlay"
        accessibilityLabel={translateCommon('back')}
        onPress={navigator.pop}
      />
      <View style={styles.title}>
        <Text
          role="heading"
          variant="control"
          color="onOverlay"
          numberOfLines={1}>
          {panorama.name}
        </Text>
        <Text
          variant="secondary"
          color="onOverlay"
          isTabular
          numberOfLines={1}
          style={styles.subtitle}>
          {`${extent} · ${formatters.formatMegapixels(
            countMegapixels(geometry),
          )}`}
        </Text>
      </View>
      <IconButton
        icon="share-alt"
        variant="overlay"
        accessibilityLabel={translate('share')}
        onPress={sharePanorama}
      />
    </>
  );
};

/** Hides the tab bar on request, and always in landscape, where the button is left out. */
const FullScreenButton: FC<{onPress: () => void}> = ({onPress}) => {
  const navigator = useNavigator();
  const translate = useTranslate(messages);
  const isLandscape = useIsLandscape();
  const [isFullScreen, setIsFullScreen] = useState(false);
  useEffect(
    () => navigator.setTabBarVisible(!isFullScreen && !isLandscape),
    [isFullScreen, isLandscape, navigator],
  );
  return (
    !isLandscape && (
      <IconButton
        icon={isFullScreen ? 'fullscreen-exit' : 'fullscreen'}
        variant="overlay"
        accessibilityLabel={translate(
          isFullScreen ? 'exitFullScreen' : 'enterFullScreen',
        )}
        onPress={() => {
          setIsFullScreen(!isFullScreen);
          onPress();
        }}
      />
    )
  );
};

interface ViewerControlsProps {
  panorama: ViewedPanorama;
  hasTabBar: boolean;
  controls: FadingControls;
  compass?: ReactNode;
  modeSwitch?: ReactNode;
}

/** The buttons and the title that lie over the picture. */
export const ViewerControls: FC<ViewerControlsProps> = ({
  panorama,
  hasTabBar,
  controls: {areVisible, showControls},
  compass,
  modeSwitch,
}) => {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const fadeStyle = useAnimatedStyle(() => ({
    opacity: withTiming(areVisible ? 1 : 0, {duration: DURATIONS_MS.fade}),
  }));
  // Faded buttons let touches through to the picture.
  const rowStyle = [styles.row, fadeStyle, !areVisible && styles.untouchable];
  const margins = {
    paddingTop: Math.max(insets.top + SPACING.xs, SPACING.l),
    paddingBottom: Math.max(insets.bottom + SPACING.xs, SPACING.l),
    paddingLeft: insets.left + SPACING.l,
    paddingRight: insets.right + SPACING.l,
  };

  return (
    <View aria-hidden={!areVisible} style={[styles.controls, margins]}>
      <Animated.View style={rowStyle}>
        <TitleRow panorama={panorama} />
      </Animated.View>
      <Animated.View style={rowStyle}>
        <View style={styles.corner}>{compass}</View>
        {modeSwitch}
        <View style={styles.corner}>
          {hasTabBar && <FullScreenButton onPress={showControls} />}
        </View>
      </Animated.View>
    </View>
  );
};

const useStyles = createThemedStyles(({colors}) => ({
  controls: {
    ...StyleSheet.absoluteFill,
    justifyContent: 'space-between',
    pointerEvents: 'box-none',
  },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: SPACING.s,
  },
  untouchable: {pointerEvents: 'none'},
  corner: {minWidth: MIN_TOUCH_SIZE},
  title: {
    flexShrink: 1,
    alignItems: 'center',
    minHeight: MIN_TOUCH_SIZE,
    justifyContent: 'center',
    paddingHorizontal: SPACING.l,
    paddingVertical: 3,
    borderRadius: RADII.round,
    backgroundColor: colors.overlay,
  },
  subtitle: {opacity: 0.85},
}));

import type {FC} from 'react';
import {StyleSheet, View} from 'react-native';
import {FileImage} from '../../components/FileImage';
import {useViewport} from '../../components/layout/useViewport';
import {useSkiaImage} from '../../components/skia/useSkiaImage';
import type {Frame} from '../../domain/project';
import {getBasePath} from '../../domain/viewer/tiles';
import {useFramePyramid} from '../../store/projects/useFramePyramid';
import {PanoramaStage, type StageProps} from '../viewer/PanoramaStage';
import {useFlatCamera} from '../viewer/useFlatCamera';

const ZoomableFrame: FC<StageProps> = props => (
  <PanoramaStage
    {...props}
    camera={useFlatCamera(props.pyramid.geometry, props.viewport)}
  />
);

/** Shows the thumbnail at once, and the full-size frame with pan and zoom as soon as it is ready. */
export const FramePicture: FC<{frame: Frame}> = ({frame}) => {
  const {viewport, onLayout} = useViewport();
  const pyramid = useFramePyramid(frame.path);
  const {image} = useSkiaImage(pyramid && getBasePath(pyramid));
  return (
    <View onLayout={onLayout} style={styles.picture}>
      <FileImage
        path={frame.thumbnailPath}
        resizeMode="contain"
        style={StyleSheet.absoluteFill}
      />
      {pyramid && image && (
        <ZoomableFrame
          pyramid={pyramid}
          baseImage={image}
          viewport={viewport}
          onTap={() => {}}
        />
      )}
    </View>
  );
};

const styles = StyleSheet.create({picture: {flex: 1, overflow: 'hidden'}});

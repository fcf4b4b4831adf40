import {useCallback, useEffect, type FC, type ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {useViewport} from '../../components/layout/useViewport';
import {useSkiaImage} from '../../components/skia/useSkiaImage';
import {getBasePath} from '../../domain/viewer/tiles';
import {STAGE_COLOR} from '../../helpers/theme';
import {useTask} from '../../helpers/useTask';
import type {ScreenParams, ViewerSource} from '../../services/navigation';
import type {PickedFile} from '../../services/photoLibrary';
import type {ProgressListener} from '../../services/stitching/context';
import {useAppDispatch, useAppSelector} from '../../store/hooks';
import {useProject} from '../../store/projects/useProject';
import {
  openLibraryFile,
  reopenLibraryPanorama,
} from '../../store/viewer/libraryPanoramas';
import {selectLibraryPanorama} from '../../store/viewer/slice';
import {FlatPanoramaView, SpherePanoramaView} from './PanoramaView';
import type {ViewedPanorama} from './viewedPanorama';
import {
  LibraryFileFailure,
  PreparingState,
  ViewerFailure,
} from './ViewerStates';

interface TabBarProps {
  hasTabBar: boolean;
}

interface PreparedViewerProps extends TabBarProps {
  /** Undefined while its project loads. */
  panorama: ViewedPanorama | undefined;
  /** Shown if the panorama's files cannot be read. */
  failure: ReactElement;
}

const PreparedViewer: FC<PreparedViewerProps> = ({
  panorama,
  failure,
  hasTabBar,
}) => {
  const {viewport, onLayout} = useViewport();
  const basePath = panorama ? getBasePath(panorama.tilePyramid) : null;
  const {image, hasFailed} = useSkiaImage(basePath);
  if (hasFailed) {
    return failure;
  }
  const PanoramaView =
    panorama?.tilePyramid.geometry.projection === 'planar'
      ? FlatPanoramaView
      : SpherePanoramaView;
  return (
    <View onLayout={onLayout} style={styles.screen}>
      {panorama && image && (
        <PanoramaView
          key={basePath}
          panorama={panorama}
          baseImage={image}
          viewport={viewport}
          hasTabBar={hasTabBar}
        />
      )}
    </View>
  );
};

const ProjectViewer: FC<
  TabBarProps & {projectId: string; panoramaId: string}
> = ({projectId, panoramaId, hasTabBar}) => {
  const {document, errorCode} = useProject(projectId);
  const panorama = document?.panoramas.find(({id}) => id === panoramaId);
  const failure = (
    <ViewerFailure errorCode={errorCode ?? 'fileNotFound'} hint="projectHint" />
  );
  return errorCode || (document && !panorama) ? (
    failure
  ) : (
    <PreparedViewer
      panorama={
        document &&
        panorama && {...panorama.render, name: document.project.name}
      }
      failure={failure}
      hasTabBar={hasTabBar}
    />
  );
};

const RecentViewer: FC<TabBarProps & {id: string}> = ({id, hasTabBar}) => {
  const dispatch = useAppDispatch();
  const panorama = useAppSelector(state => selectLibraryPanorama(state, id));
  useEffect(() => {
    dispatch(reopenLibraryPanorama(id));
  }, [dispatch, id]);
  const failure = <ViewerFailure errorCode="fileNotFound" hint="recentHint" />;
  return panorama ? (
    <PreparedViewer
      panorama={panorama}
      failure={failure}
      hasTabBar={hasTabBar}
    />
  ) : (
    failure
  );
};

const LibraryFileViewer: FC<TabBarProps & PickedFile> = ({
  path,
  name,
  hasTabBar,
}) => {
  const dispatch = useAppDispatch();
  const {
    result: id,
    errorCode,
    fraction,
  } = useTask(
    useCallback(
      (onProgress: ProgressListener) =>
        dispatch(openLibraryFile({path, name}, onProgress)),
      [dispatch, name, path],
    ),
  );
  if (errorCode) {
    return (
      <LibraryFileFailure
        name={name}
        errorCode={errorCode}
        screenName={hasTabBar ? 'tabViewer' : 'viewer'}
      />
    );
  }
  return id === null ? (
    <PreparingState name={name} fraction={fraction} />
  ) : (
    <RecentViewer id={id} hasTabBar={hasTabBar} />
  );
};

const SourceViewer: FC<TabBarProps & {source: ViewerSource}> = ({
  source,
  hasTabBar,
}) => {
  switch (source.kind) {
    case 'project':
      return <ProjectViewer {...source} hasTabBar={hasTabBar} />;
    case 'recent':
      return <RecentViewer {...source} hasTabBar={hasTabBar} />;
    case 'library':
      return <LibraryFileViewer {...source} hasTabBar={hasTabBar} />;
  }
};

export const Viewer: FC<ScreenParams['viewer']> = ({source}) => (
  <SourceViewer source={source} hasTabBar={false} />
);

export const TabViewer: FC<ScreenParams['tabViewer']> = ({source}) => (
  <SourceViewer source={source} hasTabBar />
);

const styles = StyleSheet.create({
  screen: {flex: 1, backgroundColor: STAGE_COLOR},
});

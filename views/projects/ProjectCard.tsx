import {memo, useRef, type FC} from 'react';
import {View} from 'react-native';
import ReanimatedSwipeable, {
  type SwipeableMethods,
} from 'react-native-gesture-handler/ReanimatedSwipeable';
import {Chip} from '../../components/Chip';
import {Icon} from '../../components/icons/Icon';
import {PanoramaThumbnail} from '../../components/PanoramaThumbnail';
import {Text} from '../../components/Text';
import {Touchable} from '../../components/Touchable';
import {countMegapixels} from '../../domain/geometry';
import type {ProjectSummary} from '../../domain/project';
import {useFormatters, useTranslate} from '../../helpers/locale';
import {useNavigator} from '../../helpers/navigation';
import {createThemedStyles, RADII, SPACING} from '../../helpers/theme';
import {commonMessages} from '../../i18n/messages';
import {messages} from './messages';
import type {ProjectSheetName} from './ProjectSheets';
import {useStatusLabel} from './useStatusLabel';

const MAX_PANORAMA_THUMBNAIL_COUNT = 3;

interface ProjectCardProps {
  project: ProjectSummary;
  onOpenSheet: (project: ProjectSummary, sheetName: ProjectSheetName) => void;
}

const ProjectThumbnail: FC<{project: ProjectSummary}> = ({
  project: {panoramas, frameThumbnailPaths, isHdr, mode},
}) => {
  const translate = useTranslate(messages);
  const {formatNumber} = useFormatters();
  const labels = isHdr ? [translate('hdr')] : [];
  const isFlat = mode === 'planar' || panoramas.at(0)?.projection === 'planar';
  if (panoramas.length > 1) {
    labels.unshift(translate('panoramaCount', {count: panoramas.length}));
  } else if (panoramas.length === 1 && !isFlat) {
    labels.unshift(`${formatNumber(panoramas[0].hfovDeg)}°`);
  }
  const panoramaPaths = panoramas
    .slice(0, MAX_PANORAMA_THUMBNAIL_COUNT)
    .map(({thumbnailPath}) => thumbnailPath);
  return (
    <PanoramaThumbnail
      imagePaths={
        panoramaPaths.length > 0 ? panoramaPaths : frameThumbnailPaths
      }
      labels={labels}
      icon="camera"
    />
  );
};

const DeleteAction: FC<{projectName: string; onPress: () => void}> = ({
  projectName,
  onPress,
}) => {
  const styles = useStyles();
  const translate = useTranslate(messages);
  const translateCommon = useTranslate(commonMessages);
  return (
    <Touchable
      accessibilityLabel={translate('deleteNamed', {name: projectName})}
      onPress={onPress}
      style={styles.deleteAction}>
      <Icon name="delete" size={24} color="error" />
      <Text variant="chip" color="error">
        {translateCommon('delete')}
      </Text>
    </Touchable>
  );
};

export const ProjectCard = memo<ProjectCardProps>(({project, onOpenSheet}) => {
  const styles = useStyles();
  const translate = useTranslate(messages);
  const {formatDay, formatMegapixels} = useFormatters();
  const navigator = useNavigator();
  const swipeable = useRef<SwipeableMethods>(null);
  // The touch of a swipe must not also count as a press.
  const isSwiped = useRef(false);
  const status = useStatusLabel(project);
  const {id, name, createdAt, frameCount, panoramas} = project;
  const facts = [
    formatDay(createdAt),
    ...(frameCount > 0 ? [translate('frameCount', {count: frameCount})] : []),
    ...(panoramas.length === 1 && !status
      ? [formatMegapixels(countMegapixels(panoramas[0]))]
      : []),
  ].join(' · ');

  const openProject = (): void => {
    if (!isSwiped.current) {
      navigator.push({name: 'projectDetail', params: {projectId: id}});
    }
  };
  const openMenu = (): void => {
    if (!isSwiped.current) {
      onOpenSheet(project, 'menu');
    }
  };
  const askToDelete = (): void => {
    swipeable.current?.close();
    onOpenSheet(project, 'delete');
  };

  return (
    <ReanimatedSwipeable
      ref={swipeable}
      overshootRight={false}
      onSwipeableOpenStartDrag={() => (isSwiped.current = true)}
      onSwipeableClose={() => (isSwiped.current = false)}
      renderRightActions={() => (
        <DeleteAction projectName={name} onPress={askToDelete} />
      )}>
      <View style={styles.row}>
        <Touchable
          accessibilityLabel={name}
          aria-valuetext={status ? `${facts} · ${status.label}` : facts}
          accessibilityActions={[
            {name: 'rename', label: translate('rename')},
            {name: 'delete', label: translate('deleteProject')},
          ]}
          onAccessibilityAction={({nativeEvent}) =>
            onOpenSheet(
              project,
              nativeEvent.actionName === 'rename' ? 'rename' : 'delete',
            )
          }
          onPress={openProject}
          onLongPress={openMenu}>
          <ProjectThumbnail project={project} />
          <View style={styles.caption}>
            <View style={styles.titles}>
              <Text variant="emphasis" numberOfLines={1}>
                {name}
              </Text>
              <Text variant="secondary" color="secondaryText" isTabular>
                {facts}
              </Text>
            </View>
            {status && <Chip {...status} />}
          </View>
        </Touchable>
      </View>
    </ReanimatedSwipeable>
  );
});

const useStyles = createThemedStyles(({colors}) => ({
  row: {paddingHorizontal: SPACING.l, backgroundColor: colors.background},
  caption: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.s,
    paddingHorizontal: SPACING.xs,
    paddingTop: SPACING.s,
  },
  titles: {flex: 1},
  deleteAction: {
    minWidth: 88,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.xs,
    marginRight: SPACING.l,
    paddingHorizontal: SPACING.s,
    borderRadius: RADII.l,
    backgroundColor: colors.errorTint,
  },
}));

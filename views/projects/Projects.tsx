import {useCallback, useState, type FC} from 'react';
import {FlatList, StyleSheet, type ListRenderItem} from 'react-native';
import {Button} from '../../components/Button';
import {EmptyStateMark} from '../../components/EmptyStateMark';
import {IconButton} from '../../components/icons/IconButton';
import {Screen} from '../../components/layout/Screen';
import {StateMessage} from '../../components/layout/StateMessage';
import {TitleBar} from '../../components/layout/TitleBar';
import {
  ActionSheet,
  type SheetButton,
} from '../../components/overlays/ActionSheet';
import type {ProjectSummary} from '../../domain/project';
import {useTranslate} from '../../helpers/locale';
import {useNavigator} from '../../helpers/navigation';
import {SPACING} from '../../helpers/theme';
import {useAppSelector} from '../../store/hooks';
import {selectProjectSummaries} from '../../store/projects/selectors';
import {messages} from './messages';
import {ProjectCard} from './ProjectCard';
import {ProjectSheets, type ProjectSheetName} from './ProjectSheets';

const useStartActions = (): SheetButton[] => {
  const translate = useTranslate(messages);
  const navigator = useNavigator();
  return [
    {
      label: translate('capture'),
      icon: 'camera',
      variant: 'primary',
      onPress: () => navigator.openTab('capture'),
    },
    {
      label: translate('importPhotos'),
      icon: 'picture',
      variant: 'secondary',
      onPress: () =>
        navigator.push({name: 'import', params: {source: 'photos'}}),
    },
    {
      label: translate('importVideo'),
      icon: 'video-camera',
      variant: 'secondary',
      onPress: () =>
        navigator.push({name: 'import', params: {source: 'video'}}),
    },
  ];
};

const EmptyState: FC = () => {
  const translate = useTranslate(messages);
  return (
    <StateMessage
      illustration={<EmptyStateMark />}
      title={translate('emptyTitle')}
      body={translate('emptyBody')}>
      {useStartActions().map(action => (
        <Button key={action.label} {...action} />
      ))}
    </StateMessage>
  );
};

export const Projects: FC = () => {
  const translate = useTranslate(messages);
  const summaries = useAppSelector(selectProjectSummaries);
  const startActions = useStartActions();
  const [isStartSheetVisible, setIsStartSheetVisible] = useState(false);
  const [selectedProject, setSelectedProject] = useState<ProjectSummary | null>(
    null,
  );
  const [sheetName, setSheetName] = useState<ProjectSheetName | null>(null);
  const isEmpty = summaries.length === 0;

  const openSheet = useCallback(
    (project: ProjectSummary, name: ProjectSheetName) => {
      setSelectedProject(project);
      setSheetName(name);
    },
    [],
  );
  const renderCard = useCallback<ListRenderItem<ProjectSummary>>(
    ({item}) => <ProjectCard project={item} onOpenSheet={openSheet} />,
    [openSheet],
  );

  return (
    <>
      <Screen
        isScrollable={isEmpty}
        header={
          <TitleBar
            title={translate('title')}
            action={
              !isEmpty && (
                <IconButton
                  icon="plus"
                  accessibilityLabel={translate('newProject')}
                  onPress={() => setIsStartSheetVisible(true)}
                />
              )
            }
          />
        }>
        {isEmpty ? (
          <EmptyState />
        ) : (
          <FlatList
            data={summaries}
            renderItem={renderCard}
            initialNumToRender={5}
            windowSize={7}
            contentContainerStyle={styles.list}
          />
        )}
      </Screen>
      <ActionSheet
        isVisible={isStartSheetVisible}
        title={translate('newProject')}
        actions={startActions}
        onClose={() => setIsStartSheetVisible(false)}
      />
      {selectedProject && (
        <ProjectSheets
          project={selectedProject}
          sheetName={sheetName}
          onChangeSheet={setSheetName}
        />
      )}
    </>
  );
};

const styles = StyleSheet.create({
  list: {gap: SPACING.l, paddingTop: SPACING.xs, paddingBottom: SPACING.l},
});

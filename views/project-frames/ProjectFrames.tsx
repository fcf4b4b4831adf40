import {useMemo, type FC} from 'react';
import {SectionList, StyleSheet, View} from 'react-native';
import {Screen} from '../../components/layout/Screen';
import {SectionLabel} from '../../components/layout/SectionLabel';
import {TopBar} from '../../components/layout/TopBar';
import {splitIntoRows} from '../../domain/frameStacks';
import type {ProjectDocument} from '../../domain/project';
import {useTranslate} from '../../helpers/locale';
import {SPACING} from '../../helpers/theme';
import type {ScreenParams} from '../../services/navigation';
import {useProject} from '../../store/projects/useProject';
import {COLUMN_COUNT, FrameRow, GRID_GAP} from './FrameRow';
import {messages} from './messages';
import {useFrameSections} from './useFrameSections';

const FrameList: FC<{document: ProjectDocument}> = ({document}) => {
  const frameSections = useFrameSections(document);
  const sections = useMemo(
    () =>
      frameSections.map(({label, stacks}) => ({
        key: label,
        label,
        data: splitIntoRows(stacks, COLUMN_COUNT),
      })),
    [frameSections],
  );
  return (
    <SectionList
      sections={sections}
      keyExtractor={([{frames}]) => frames[0].id}
      renderItem={({item}) => <FrameRow stacks={item} />}
      renderSectionHeader={({section}) => (
        <View style={styles.header}>
          <SectionLabel label={section.label} />
        </View>
      )}
      stickySectionHeadersEnabled={false}
      windowSize={5}
      contentContainerStyle={styles.list}
    />
  );
};

export const ProjectFrames: FC<ScreenParams['projectFrames']> = ({
  projectId,
}) => {
  const translate = useTranslate(messages);
  const {document} = useProject(projectId);
  return (
    <Screen isScrollable={false} header={<TopBar title={translate('title')} />}>
      {document && <FrameList document={document} />}
    </Screen>
  );
};

const styles = StyleSheet.create({
  list: {gap: GRID_GAP, paddingHorizontal: SPACING.l, paddingBottom: SPACING.l},
  header: {paddingTop: SPACING.s, paddingBottom: SPACING.xs},
});

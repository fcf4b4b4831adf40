import type {FC, PropsWithChildren} from 'react';
import {StyleSheet, View} from 'react-native';
import {SectionLabel} from '../../components/layout/SectionLabel';
import {Text} from '../../components/Text';
import {Touchable} from '../../components/Touchable';
import {splitIntoRows} from '../../domain/frameStacks';
import {useTranslate} from '../../helpers/locale';
import {useNavigator} from '../../helpers/navigation';
import {SPACING} from '../../helpers/theme';
import {COLUMN_COUNT, FrameRow, GRID_GAP} from '../project-frames/FrameRow';
import type {FrameSection} from '../project-frames/useFrameSections';
import {messages} from './messages';

/** Extends the 16 pt label to a full touch target. */
const LINK_HIT_SLOP = 14;

interface FrameGridPreviewProps extends PropsWithChildren {
  projectId: string;
  section: FrameSection;
  maxRowCount: number;
}

/** The first rows of a section of frames. `children` stand between its label and the rows. */
export const FrameGridPreview: FC<FrameGridPreviewProps> = ({
  projectId,
  section,
  maxRowCount,
  children,
}) => {
  const translate = useTranslate(messages);
  const navigator = useNavigator();
  const rows = splitIntoRows(section.stacks, COLUMN_COUNT);
  return (
    <View style={styles.section}>
      <SectionLabel
        label={section.label}
        action={
          rows.length > maxRowCount && (
            <Touchable
              accessibilityLabel={translate('showAllFrames')}
              hitSlop={LINK_HIT_SLOP}
              onPress={() =>
                navigator.push({name: 'projectFrames', params: {projectId}})
              }>
              <Text variant="label" color="accent">
                {translate('showAll')}
              </Text>
            </Touchable>
          )
        }
      />
      {children}
      <View style={styles.grid}>
        {rows.slice(0, maxRowCount).map(stacks => (
          <FrameRow key={stacks[0].number} stacks={stacks} />
        ))}
      </View>
    </View>
  );
};

const styles = StyleSheet.create({
  section: {gap: SPACING.s},
  grid: {gap: GRID_GAP},
});

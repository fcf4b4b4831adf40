import {useState, type FC} from 'react';
import {StyleSheet, View} from 'react-native';
import type {SharedValue} from 'react-native-reanimated';
import {Button} from '../../components/Button';
import {SegmentedControl} from '../../components/forms/SegmentedControl';
import {Text} from '../../components/Text';
import {getCropLimits} from '../../domain/editor/crop';
import type {AngleName} from '../../domain/editor/edit';
import type {Tool} from '../../domain/editor/handles';
import {NO_EDIT, type PanoramaGeometry} from '../../domain/panorama';
import {useTranslate} from '../../helpers/locale';
import {SPACING} from '../../helpers/theme';
import {AngleRuler} from './AngleRuler';
import {messages} from './messages';
import type {EditDraft} from './useEditDraft';
import type {LiveEdit} from './useLiveEdit';

const SPHERE_ANGLES: AngleName[] = ['horizonDeg', 'pitchDeg', 'headingDeg'];

interface ToolPanelProps {
  tool: Tool;
  draft: EditDraft;
  live: LiveEdit;
  source: PanoramaGeometry;
  isAdjusting: SharedValue<boolean>;
}

const AnglePanel: FC<ToolPanelProps> = ({draft, live, source, isAdjusting}) => {
  const translate = useTranslate(messages);
  const [angleName, setAngleName] = useState<AngleName>('horizonDeg');
  return (
    <>
      {source.wraps && (
        <SegmentedControl
          accessibilityLabel={translate('angle')}
          options={SPHERE_ANGLES.map(value => ({
            value,
            label: translate(value),
          }))}
          value={angleName}
          onChange={setAngleName}
          style={styles.angles}
        />
      )}
      <AngleRuler
        key={angleName}
        name={angleName}
        draft={draft}
        edit={live.edit}
        isDragging={isAdjusting}
      />
    </>
  );
};

const Hint: FC<{text: string}> = ({text}) => (
  <Text
    variant="secondary"
    color="secondaryText"
    isCentered
    style={styles.hint}>
    {text}
  </Text>
);

const CornersPanel: FC<ToolPanelProps> = ({draft, source}) => {
  const translate = useTranslate(messages);
  return source.wraps ? (
    <Hint text={translate('cornersUnavailable')} />
  ) : (
    <View>
      <Hint text={translate('cornersHint')} />
      <Button
        variant="plain"
        label={translate('resetCorners')}
        isDisabled={draft.edit.corners.every(({x, y}) => x === 0 && y === 0)}
        onPress={() => draft.adjust({corners: NO_EDIT.corners})}
      />
    </View>
  );
};

const CropPanel: FC<ToolPanelProps> = ({draft, source}) => {
  const translate = useTranslate(messages);
  return (
    <View>
      <Hint text={translate('cropHint')} />
      <Button
        variant="plain"
        label={translate('resetCrop')}
        onPress={() =>
          draft.setCrop(getCropLimits({...draft.edit, crop: null}, source))
        }
      />
    </View>
  );
};

const PANELS: Record<Tool, FC<ToolPanelProps>> = {
  horizon: AnglePanel,
  corners: CornersPanel,
  crop: CropPanel,
};

/** The controls of the selected tool, at one height so that the picture stays put. */
export const ToolPanel: FC<ToolPanelProps> = props => {
  const Panel = PANELS[props.tool];
  return (
    <View style={[styles.panel, props.source.wraps && styles.spherePanel]}>
      <Panel {...props} />
    </View>
  );
};

const styles = StyleSheet.create({
  panel: {minHeight: 68, justifyContent: 'center', gap: SPACING.s},
  spherePanel: {minHeight: 112},
  angles: {marginHorizontal: SPACING.l},
  hint: {paddingHorizontal: SPACING.l},
});

import {useMemo, useState, type FC} from 'react';
import {StyleSheet, View} from 'react-native';
import {Button} from '../../components/Button';
import {Chip} from '../../components/Chip';
import {SegmentedControl} from '../../components/forms/SegmentedControl';
import {IconButton} from '../../components/icons/IconButton';
import {Screen} from '../../components/layout/Screen';
import {TopBar} from '../../components/layout/TopBar';
import {Text} from '../../components/Text';
import {listFrameStacks, type FrameStack} from '../../domain/frameStacks';
import type {Frame} from '../../domain/project';
import {useShowErrorToast} from '../../helpers/errorToast';
import {useFormatters, useTranslate} from '../../helpers/locale';
import {useNavigator} from '../../helpers/navigation';
import {SPACING} from '../../helpers/theme';
import type {ScreenParams} from '../../services/navigation';
import {useAppDispatch} from '../../store/hooks';
import {setFramesExcluded} from '../../store/projects/management';
import {useProject} from '../../store/projects/useProject';
import {messages as frameMessages} from '../project-frames/messages';
import {FramePicture} from './FramePicture';
import {messages} from './messages';

interface ExposureControlProps {
  frames: Frame[];
  frameId: string;
  onChange: (frameId: string) => void;
}

/** Names the exposures by their bias, or by number if the files record none. */
const ExposureControl: FC<ExposureControlProps> = ({
  frames,
  frameId,
  onChange,
}) => {
  const translate = useTranslate(messages);
  const {formatNumber} = useFormatters();
  const hasBiases =
    new Set(frames.map(({evBias}) => evBias)).size === frames.length;
  const formatBias = (evBias: number): string =>
    ['−', '', '+'][Math.sign(evBias) + 1] +
    formatNumber(Math.abs(evBias), Number.isInteger(evBias) ? 0 : 1);
  const options = [...frames]
    .sort((first, second) => first.evBias - second.evBias)
    .map(({id, evBias}, index) => ({
      value: id,
      label: hasBiases
        ? translate('exposureBias', {bias: formatBias(evBias)})
        : translate('exposureNumber', {number: index + 1}),
    }));
  return (
    <SegmentedControl
      accessibilityLabel={translate('exposure')}
      options={options}
      value={frameId}
      onChange={onChange}
    />
  );
};

const StackActions: FC<{stack: FrameStack; canRetake: boolean}> = ({
  stack: {frames, flag},
  canRetake,
}) => {
  const translate = useTranslate(messages);
  const navigator = useNavigator();
  const dispatch = useAppDispatch();
  const showErrorToast = useShowErrorToast();
  const [{projectId, targetId}] = frames;
  const isExcluded = flag === 'excluded';
  return (
    <View style={styles.row}>
      <Button
        label={translate(isExcluded ? 'include' : 'exclude')}
        icon={isExcluded ? 'eye' : 'eye-invisible'}
        variant="secondary"
        style={styles.fill}
        onPress={() =>
          dispatch(
            setFramesExcluded(
              projectId,
              frames.map(({id}) => id),
              !isExcluded,
            ),
          ).catch(showErrorToast)
        }
      />
      {canRetake && targetId !== null && (
        <Button
          label={translate('retake')}
          icon="camera"
          variant="secondary"
          style={styles.fill}
          onPress={() =>
            navigator.replace({
              name: 'capture',
              params: {projectId, retakeTargetId: targetId},
            })
          }
        />
      )}
    </View>
  );
};

export const FramePreview: FC<ScreenParams['framePreview']> = ({
  projectId,
  frameId: initialFrameId,
}) => {
  const translate = useTranslate(messages);
  const translateFlag = useTranslate(frameMessages);
  const {formatPixelSize} = useFormatters();
  const {document} = useProject(projectId);
  const [frameId, setFrameId] = useState(initialFrameId);
  const stacks = useMemo(
    () => (document ? listFrameStacks(document) : []),
    [document],
  );
  const frame = document?.frames.find(({id}) => id === frameId);
  const index = stacks.findIndex(({frames}) =>
    frames.some(({id}) => id === frameId),
  );
  if (!frame) {
    return <Screen header={<TopBar title="" />} />;
  }

  const stack = stacks[index];
  const renderStepButton = (
    direction: 'previous' | 'next',
    neighbour: FrameStack | undefined,
  ) => (
    <IconButton
      icon={direction === 'previous' ? 'left' : 'right'}
      accessibilityLabel={translate(direction)}
      isDisabled={!neighbour}
      onPress={() => neighbour && setFrameId(neighbour.frames[0].id)}
    />
  );
  return (
    <Screen
      isScrollable={false}
      header={
        <TopBar
          title={translate('position', {
            number: stack.number,
            count: stacks.length,
          })}
        />
      }
      footer={
        <>
          <View style={styles.row}>
            {renderStepButton('previous', stacks[index - 1])}
            <Text
              variant="secondary"
              color="secondaryText"
              isCentered
              isTabular
              numberOfLines={2}
              style={styles.fill}>
              {[frame.originalName, formatPixelSize(frame)]
                .filter(Boolean)
                .join('\n')}
            </Text>
            {renderStepButton('next', stacks[index + 1])}
          </View>
          {stack.frames.length > 1 && (
            <ExposureControl
              frames={stack.frames}
              frameId={frameId}
              onChange={setFrameId}
            />
          )}
          <StackActions
            stack={stack}
            canRetake={
              document?.project.status !== 'stitching' &&
              document?.project.status !== 'capturing'
            }
          />
        </>
      }>
      <FramePicture frame={frame} />
      {stack.flag && (
        <View style={styles.flag}>
          <Chip
            label={translateFlag(stack.flag)}
            tone={stack.flag === 'excluded' ? 'overlay' : 'warning'}
          />
        </View>
      )}
    </Screen>
  );
};

const styles = StyleSheet.create({
  row: {flexDirection: 'row', alignItems: 'center', gap: SPACING.s},
  fill: {flex: 1},
  flag: {position: 'absolute', top: SPACING.m, alignSelf: 'center'},
});

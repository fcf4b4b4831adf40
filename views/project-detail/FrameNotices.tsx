import type {FC} from 'react';
import {StyleSheet, View} from 'react-native';
import {Button} from '../../components/Button';
import {FileImage} from '../../components/FileImage';
import {Notice} from '../../components/Notice';
import {Text} from '../../components/Text';
import {Touchable} from '../../components/Touchable';
import type {FrameFlag, FrameStack} from '../../domain/frameStacks';
import type {ProjectDocument} from '../../domain/project';
import {getCurrentAlignment} from '../../domain/projectDocument';
import {getFileName} from '../../domain/fileNames';
import {useTranslate} from '../../helpers/locale';
import {useNavigator} from '../../helpers/navigation';
import {MIN_TOUCH_SIZE, RADII, SPACING} from '../../helpers/theme';
import {errorMessages} from '../../i18n/messages';
import {messages as frameMessages} from '../project-frames/messages';
import {messages} from './messages';
import {useAddFramesAction} from './useAddFramesAction';

/** The frame grid flags all of them. */
const MAX_LISTED_STACK_COUNT = 3;

const StackRow: FC<{stack: FrameStack}> = ({stack: {frames, number}}) => {
  const translate = useTranslate(messages);
  const navigator = useNavigator();
  const [{id: frameId, projectId, targetId, thumbnailPath, originalName}] =
    frames;
  const frameLabel = useTranslate(frameMessages)('frame', {number});
  return (
    <View style={styles.row}>
      <Touchable
        accessibilityLabel={originalName ?? frameLabel}
        onPress={() =>
          navigator.push({name: 'framePreview', params: {projectId, frameId}})
        }
        style={[styles.row, styles.fill]}>
        <FileImage path={thumbnailPath} style={styles.thumbnail} />
        <Text variant="control" numberOfLines={1} style={styles.fill}>
          {originalName ?? frameLabel}
        </Text>
      </Touchable>
      {targetId !== null && (
        <Button
          label={translate('retake')}
          variant="plain"
          onPress={() =>
            navigator.push({
              name: 'capture',
              params: {projectId, retakeTargetId: targetId},
            })
          }
        />
      )}
    </View>
  );
};

const renderStackRows = (stacks: FrameStack[]) =>
  stacks
    .slice(0, MAX_LISTED_STACK_COUNT)
    .map(stack => <StackRow key={stack.number} stack={stack} />);

/** Points out the frames that the alignment left out or could not fit well, and the gaps between them. */
export const FrameNotices: FC<{
  document: ProjectDocument;
  stacks: FrameStack[];
}> = ({document, stacks}) => {
  const translate = useTranslate(messages);
  const translateError = useTranslate(errorMessages);
  const addFramesAction = useAddFramesAction(document);
  const alignment = getCurrentAlignment(document);
  if (!alignment) {
    return null;
  }
  const {groups, unusedFrameIds, unreadableFrames} = alignment;
  const filterStacks = (flag: FrameFlag) =>
    stacks.filter(stack => stack.flag === flag);
  const poorlyAlignedStacks = filterStacks('poorlyAligned');
  const gapCount = groups.flatMap(({gaps}) => gaps).length;
  const isCapture = document.frames.some(({source}) => source === 'capture');
  const captureGapAdvice = addFramesAction
    ? 'gapsPendingBody'
    : 'gapsRetakeBody';
  const unreadableLines = unreadableFrames.map(({frameId, error}) => {
    const frame = document.frames.find(({id}) => id === frameId);
    return translate('unreadableFrame', {
      name: frame?.originalName ?? getFileName(frame?.path ?? ''),
      cause: translateError(error.code),
    });
  });

  return (
    <>
      {unreadableLines.length > 0 && (
        <Notice
          title={translate('unreadableTitle', {count: unreadableLines.length})}
          body={unreadableLines.join('\n')}>
          {isCapture && renderStackRows(filterStacks('unreadable'))}
        </Notice>
      )}
      {groups.length > 0 && unusedFrameIds.length > 0 && (
        <Notice
          tone="neutral"
          icon="info-circle"
          title={translate('unusedTitle', {count: unusedFrameIds.length})}
          body={translate('unusedBody', {count: unusedFrameIds.length})}
        />
      )}
      {gapCount > 0 && (
        <Notice
          title={translate('gapsTitle', {count: gapCount})}
          body={translate(isCapture ? captureGapAdvice : 'gapsImportedBody')}>
          {addFramesAction ? (
            <Button variant="secondary" {...addFramesAction} />
          ) : (
            renderStackRows(filterStacks('nearGap'))
          )}
        </Notice>
      )}
      {poorlyAlignedStacks.length > 0 && (
        <Notice
          title={translate('poorlyAlignedTitle', {
            count: poorlyAlignedStacks.length,
          })}
          body={translate(
            isCapture ? 'poorlyAlignedRetakeBody' : 'poorlyAlignedImportedBody',
          )}>
          {renderStackRows(poorlyAlignedStacks)}
        </Notice>
      )}
    </>
  );
};

const styles = StyleSheet.create({
  row: {flexDirection: 'row', alignItems: 'center', gap: SPACING.m},
  fill: {flex: 1},
  thumbnail: {
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    borderRadius: RADII.s,
  },
});

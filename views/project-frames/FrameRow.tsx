import {memo, type FC} from 'react';
import {StyleSheet, View} from 'react-native';
import {Chip} from '../../components/Chip';
import {FileImage} from '../../components/FileImage';
import {Icon} from '../../components/icons/Icon';
import {Touchable} from '../../components/Touchable';
import type {FrameStack} from '../../domain/frameStacks';
import {useTranslate} from '../../helpers/locale';
import {useNavigator} from '../../helpers/navigation';
import {createThemedStyles, RADII, SPACING} from '../../helpers/theme';
import {messages} from './messages';

export const COLUMN_COUNT = 4;
export const GRID_GAP = SPACING.xs;

const FrameTile: FC<{stack: FrameStack}> = ({
  stack: {frames, number, flag},
}) => {
  const styles = useStyles();
  const translate = useTranslate(messages);
  const navigator = useNavigator();
  const [{id: frameId, projectId, thumbnailPath, widthPx, heightPx}] = frames;
  const count = frames.length;
  const isExcluded = flag === 'excluded';
  return (
    <Touchable
      accessibilityLabel={translate(count > 1 ? 'bracket' : 'frame', {
        number,
        count,
      })}
      aria-valuetext={flag ? translate(flag) : undefined}
      onPress={() =>
        navigator.push({name: 'framePreview', params: {projectId, frameId}})
      }
      style={[
        styles.tile,
        widthPx > heightPx ? styles.square : styles.portrait,
      ]}>
      <FileImage
        path={thumbnailPath}
        style={[StyleSheet.absoluteFill, isExcluded && styles.dimmed]}
      />
      {count > 1 && (
        <View style={styles.stackSize}>
          <Chip label={translate('stackSize', {count})} tone="overlay" />
        </View>
      )}
      {flag && (
        <View style={[styles.flag, !isExcluded && styles.warningFlag]}>
          <Icon
            name={isExcluded ? 'eye-invisible' : 'exclamation'}
            size={14}
            color={isExcluded ? 'onOverlay' : 'unsteadyTint'}
          />
        </View>
      )}
    </Touchable>
  );
};

/** One row of the frame grid; a short row keeps the width of its tiles. */
export const FrameRow = memo<{stacks: FrameStack[]}>(({stacks}) => {
  const styles = useStyles();
  return (
    <View style={styles.row}>
      {Array.from({length: COLUMN_COUNT}, (_, index) => (
        <View key={index} style={styles.cell}>
          {stacks[index] && <FrameTile stack={stacks[index]} />}
        </View>
      ))}
    </View>
  );
});

const useStyles = createThemedStyles(({colors}) => ({
  row: {flexDirection: 'row', gap: GRID_GAP},
  cell: {flex: 1},
  tile: {
    flexGrow: 1,
    width: '100%',
    borderRadius: RADII.s,
    backgroundColor: colors.control,
    overflow: 'hidden',
  },
  portrait: {aspectRatio: 3 / 4},
  square: {aspectRatio: 1},
  dimmed: {opacity: 0.3},
  stackSize: {position: 'absolute', left: SPACING.xs, bottom: SPACING.xs},
  flag: {
    position: 'absolute',
    top: SPACING.xs,
    right: SPACING.xs,
    padding: SPACING.xs,
    borderRadius: RADII.round,
    backgroundColor: colors.overlay,
  },
  warningFlag: {backgroundColor: colors.unsteady},
}));

import type {FC, ReactNode} from 'react';
import {ScrollView, StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {useIsLandscape} from '../../components/layout/useViewport';
import {SPACING, STAGE_COLOR} from '../../helpers/theme';

export interface EditorSlots {
  header: ReactNode;
  /** Replaces the tools and the footer while the panorama is rendered. */
  progress: ReactNode;
  footer: ReactNode;
}

interface EditorLayoutProps extends EditorSlots {
  stage: ReactNode;
  tools?: ReactNode;
}

/** The controls lie below the stage, or beside it in landscape. */
export const EditorLayout: FC<EditorLayoutProps> = ({
  header,
  stage,
  tools,
  progress,
  footer,
}) => {
  const insets = useSafeAreaInsets();
  const isLandscape = useIsLandscape();
  const isBusy = !!progress;
  return (
    <View
      style={[
        styles.screen,
        isLandscape && styles.row,
        {
          paddingTop: insets.top,
          paddingBottom: insets.bottom,
          paddingLeft: insets.left,
          paddingRight: insets.right,
        },
      ]}>
      <View style={styles.fill}>
        {header}
        <View style={[styles.fill, isBusy && styles.untouchable]}>{stage}</View>
      </View>
      <View style={isLandscape && styles.sideColumn}>
        <ScrollView
          scrollEnabled={isLandscape}
          alwaysBounceVertical={false}
          aria-hidden={isBusy}
          contentContainerStyle={[
            styles.controls,
            isLandscape && styles.centered,
          ]}>
          {tools}
          <View style={styles.footer}>{footer}</View>
        </ScrollView>
        {isBusy && (
          <View style={[styles.progress, isLandscape && styles.centered]}>
            {progress}
          </View>
        )}
      </View>
    </View>
  );
};

const styles = StyleSheet.create({
  screen: {flex: 1, backgroundColor: STAGE_COLOR},
  row: {flexDirection: 'row'},
  fill: {flex: 1},
  untouchable: {pointerEvents: 'none'},
  sideColumn: {width: '40%', minWidth: 280, maxWidth: 360},
  controls: {
    flexGrow: 1,
    minHeight: 200,
    justifyContent: 'flex-end',
    gap: SPACING.l,
    paddingVertical: SPACING.m,
  },
  centered: {justifyContent: 'center'},
  footer: {
    flexDirection: 'row',
    gap: SPACING.s,
    paddingHorizontal: SPACING.l,
    paddingTop: SPACING.xs,
  },
  progress: {
    ...StyleSheet.absoluteFill,
    justifyContent: 'flex-end',
    gap: SPACING.l,
    paddingHorizontal: SPACING.l,
    paddingBottom: SPACING.m,
    backgroundColor: STAGE_COLOR,
  },
});

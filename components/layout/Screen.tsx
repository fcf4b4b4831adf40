import {useState, type FC, type PropsWithChildren, type ReactNode} from 'react';
import {KeyboardAvoidingView, ScrollView, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {createThemedStyles, SPACING} from '../../helpers/theme';

const CONTENT_BOTTOM_PADDING = SPACING.l;

interface ScreenProps extends PropsWithChildren {
  /** A `TitleBar` or `TopBar`. */
  header?: ReactNode;
  /** Stays in view below the content. */
  footer?: ReactNode;
  /** False gives `children` the whole area without margins, for a list that scrolls by itself. */
  isScrollable?: boolean;
}

/** Keeps its content clear of the system bars and the keyboard. */
export const Screen: FC<ScreenProps> = ({
  header,
  footer,
  isScrollable = true,
  children,
}) => {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const [viewportHeight, setViewportHeight] = useState(Infinity);
  const [contentHeight, setContentHeight] = useState(0);
  const isContentClipped =
    contentHeight - CONTENT_BOTTOM_PADDING > viewportHeight;
  return (
    <KeyboardAvoidingView behavior="padding" style={styles.screen}>
      <View
        style={[
          styles.fill,
          {
            paddingTop: insets.top,
            paddingBottom: insets.bottom,
            paddingLeft: insets.left,
            paddingRight: insets.right,
          },
        ]}>
        {header}
        {isScrollable ? (
          <ScrollView
            contentContainerStyle={styles.content}
            keyboardShouldPersistTaps="handled"
            onLayout={({nativeEvent}) =>
              setViewportHeight(nativeEvent.layout.height)
            }
            onContentSizeChange={(_width, height) => setContentHeight(height)}>
            {children}
          </ScrollView>
        ) : (
          <View style={styles.fill}>{children}</View>
        )}
        {footer && (
          <View style={[styles.footer, isContentClipped && styles.separated]}>
            {footer}
          </View>
        )}
      </View>
    </KeyboardAvoidingView>
  );
};

const useStyles = createThemedStyles(({colors}) => ({
  screen: {flex: 1, backgroundColor: colors.background},
  fill: {flex: 1},
  content: {
    flexGrow: 1,
    gap: SPACING.l,
    paddingHorizontal: SPACING.l,
    paddingTop: SPACING.xs,
    paddingBottom: CONTENT_BOTTOM_PADDING,
  },
  footer: {
    gap: SPACING.s,
    paddingHorizontal: SPACING.l,
    paddingTop: SPACING.s,
    paddingBottom: SPACING.m,
    borderTopWidth: 1,
    borderTopColor: 'transparent',
  },
  separated: {borderTopColor: colors.separator},
}));

import {
  createContext,
  useCallback,
  useContext,
  useRef,
  useState,
  type FC,
  type PropsWithChildren,
  type ReactNode,
} from 'react';
import {KeyboardAvoidingView, ScrollView, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {createThemedStyles, SPACING} from '../../helpers/theme';

const CONTENT_BOTTOM_PADDING = SPACING.l;

const RevealEndContext = createContext(() => {});

/** Returns a function after whose call the screen scrolls to its end, once its content has changed in size. */
export const useRevealEnd = (): (() => void) => useContext(RevealEndContext);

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

  const scrollView = useRef<ScrollView>(null);
  const isRevealPending = useRef(false);
  const revealEnd = useCallback(() => {
    isRevealPending.current = true;
  }, []);
  const handleContentSizeChange = (_width: number, height: number): void => {
    setContentHeight(height);
    if (isRevealPending.current) {
      isRevealPending.current = false;
      scrollView.current?.scrollToEnd();
    }
  };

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
            ref={scrollView}
            contentContainerStyle={styles.content}
            keyboardShouldPersistTaps="handled"
            onLayout={({nativeEvent}) =>
              setViewportHeight(nativeEvent.layout.height)
            }
            onContentSizeChange={handleContentSizeChange}>
            <RevealEndContext value={revealEnd}>{children}</RevealEndContext>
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

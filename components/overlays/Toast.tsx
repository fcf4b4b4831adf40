import {
  createContext,
  useContext,
  useEffect,
  useState,
  type FC,
  type PropsWithChildren,
} from 'react';
import {AccessibilityInfo, View} from 'react-native';
import Animated, {FadeIn, FadeOut} from 'react-native-reanimated';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {
  createThemedStyles,
  DURATIONS_MS,
  RADII,
  SPACING,
} from '../../helpers/theme';
import {Icon} from '../icons/Icon';
import {Text} from '../Text';

const DISPLAY_DURATION_MS = 3500;

export interface ToastMessage {
  text: string;
  isError?: boolean;
}

const ToastContext = createContext<(message: ToastMessage) => void>(() => {});

export const useShowToast = (): ((message: ToastMessage) => void) =>
  useContext(ToastContext);

/** Shows one short message at a time over the top of a screen. */
export const ToastProvider: FC<PropsWithChildren> = ({children}) => {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const [message, setMessage] = useState<ToastMessage | null>(null);

  useEffect(() => {
    if (message) {
      AccessibilityInfo.announceForAccessibility(message.text);
      const timer = setTimeout(() => setMessage(null), DISPLAY_DURATION_MS);
      return () => clearTimeout(timer);
    }
  }, [message]);

  return (
    <ToastContext value={setMessage}>
      {children}
      {message && (
        <Animated.View
          entering={FadeIn.duration(DURATIONS_MS.fade)}
          exiting={FadeOut.duration(DURATIONS_MS.fade)}
          style={[styles.container, {top: insets.top + 56}]}>
          <View role="alert" style={styles.toast}>
            <Icon
              name={message.isError ? 'exclamation-circle' : 'check-circle'}
              color={message.isError ? 'error' : 'steady'}
            />
            <Text variant="control" style={styles.text}>
              {message.text}
            </Text>
          </View>
        </Animated.View>
      )}
    </ToastContext>
  );
};

const useStyles = createThemedStyles(({colors}) => ({
  container: {
    position: 'absolute',
    left: SPACING.l,
    right: SPACING.l,
    alignItems: 'center',
    pointerEvents: 'none',
  },
  toast: {
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.s,
    paddingHorizontal: SPACING.l,
    paddingVertical: SPACING.m,
    borderRadius: RADII.l,
    backgroundColor: colors.controlSelected,
    boxShadow: '0 6px 24px rgba(0, 0, 0, 0.3)',
  },
  text: {flexShrink: 1},
}));

import {
  useContext,
  type FC,
  type PropsWithChildren,
  type ReactNode,
} from 'react';
import {
  KeyboardAvoidingView,
  Platform,
  Pressable,
  ScrollView,
  useWindowDimensions,
  View,
} from 'react-native';
import Modal from 'react-native-modal';
import {useReducedMotion} from 'react-native-reanimated';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {useTranslate} from '../../helpers/locale';
import {createThemedStyles, DURATIONS_MS, SPACING} from '../../helpers/theme';
import {WindowBottomInsetContext} from '../../helpers/windowInset';
import {commonMessages} from '../../i18n/messages';
import {IconButton} from '../icons/IconButton';
import {Text} from '../Text';

/** `onModalHide` comes before iOS has dismissed the sheet's view controller; only iOS has `onDismiss`. */
const HIDDEN_EVENT_NAME = Platform.OS === 'ios' ? 'onDismiss' : 'onModalHide';

export interface SheetProps {
  isVisible: boolean;
  title: string;
  onClose: () => void;
  /** Called once the sheet has left the screen; iOS presents nothing else before that. */
  onHidden?: () => void;
  /** Stays in view below the content. */
  footer?: ReactNode;
}

/** A card that slides up over the screen. */
export const Sheet: FC<PropsWithChildren<SheetProps>> = ({
  isVisible,
  title,
  onClose,
  onHidden,
  footer,
  children,
}) => {
  const styles = useStyles();
  const translate = useTranslate(commonMessages);
  const insets = useSafeAreaInsets();
  const windowBottomInset = useContext(WindowBottomInsetContext);
  const window = useWindowDimensions();
  const isMotionReduced = useReducedMotion();
  return (
    <Modal
      isVisible={isVisible}
      onBackButtonPress={onClose}
      {...{[HIDDEN_EVENT_NAME]: onHidden}}
      animationIn={isMotionReduced ? 'fadeIn' : 'slideInUp'}
      animationOut={isMotionReduced ? 'fadeOut' : 'slideOutDown'}
      animationInTiming={DURATIONS_MS.fade}
      animationOutTiming={DURATIONS_MS.fade}
      customBackdrop={
        <Pressable
          accessible={false}
          focusable={false}
          onPress={onClose}
          style={styles.backdrop}
        />
      }
      backdropOpacity={0.6}
      deviceWidth={window.width}
      deviceHeight={window.height}
      statusBarTranslucent
      supportedOrientations={['portrait', 'landscape']}
      style={styles.modal}>
      <KeyboardAvoidingView behavior="padding" style={styles.container}>
        <View
          style={[
            styles.card,
            {
              marginTop: insets.top + SPACING.s,
              marginBottom: Math.max(
                insets.bottom,
                windowBottomInset,
                SPACING.s,
              ),
            },
          ]}
          onAccessibilityEscape={onClose}>
          <View style={styles.header}>
            <Text
              role="heading"
              variant="emphasis"
              numberOfLines={3}
              style={styles.title}>
              {title}
            </Text>
            <IconButton
              icon="close"
              variant="plain"
              accessibilityLabel={translate('close')}
              onPress={onClose}
            />
          </View>
          <ScrollView
            contentContainerStyle={styles.content}
            keyboardShouldPersistTaps="handled">
            {children}
          </ScrollView>
          {footer && <View style={styles.content}>{footer}</View>}
        </View>
      </KeyboardAvoidingView>
    </Modal>
  );
};

const useStyles = createThemedStyles(({colors}) => ({
  modal: {margin: 0},
  backdrop: {flex: 1, backgroundColor: '#000000'},
  container: {
    flex: 1,
    justifyContent: 'flex-end',
    alignItems: 'center',
    paddingHorizontal: SPACING.s,
    pointerEvents: 'box-none',
  },
  card: {
    flexShrink: 1,
    width: '100%',
    maxWidth: 440,
    borderRadius: 24,
    borderWidth: 1,
    borderColor: colors.separator,
    backgroundColor: colors.surface,
  },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: SPACING.l,
    paddingRight: SPACING.xs,
    paddingTop: SPACING.s,
  },
  title: {flex: 1, paddingVertical: SPACING.s},
  content: {
    gap: SPACING.s,
    paddingHorizontal: SPACING.l,
    paddingTop: SPACING.xs,
    paddingBottom: SPACING.l,
  },
}));

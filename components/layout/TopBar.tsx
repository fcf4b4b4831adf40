import type {FC, ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {useTranslate} from '../../helpers/locale';
import {useNavigator} from '../../helpers/navigation';
import {MIN_TOUCH_SIZE, SPACING} from '../../helpers/theme';
import {commonMessages} from '../../i18n/messages';
import {IconButton} from '../icons/IconButton';
import {Text} from '../Text';

interface TopBarProps {
  /** A string is shown as the heading. */
  title: ReactNode;
  action?: ReactNode;
  /** Defaults to leaving the screen. */
  onBack?: () => void;
}

/** The bar of a pushed screen. */
export const TopBar: FC<TopBarProps> = ({title, action, onBack}) => {
  const navigator = useNavigator();
  const translate = useTranslate(commonMessages);
  return (
    <View style={styles.bar}>
      <View style={styles.side}>
        <IconButton
          icon="left"
          variant="plain"
          accessibilityLabel={translate('back')}
          onPress={onBack ?? navigator.pop}
        />
      </View>
      {typeof title === 'string' ? (
        <Text
          role="heading"
          variant="emphasis"
          numberOfLines={1}
          style={styles.title}>
          {title}
        </Text>
      ) : (
        title
      )}
      <View style={[styles.side, styles.action]}>{action}</View>
    </View>
  );
};

const styles = StyleSheet.create({
  bar: {
    minHeight: 52,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs,
    paddingHorizontal: SPACING.xs,
  },
  side: {flexGrow: 1, flexBasis: 0, minWidth: MIN_TOUCH_SIZE},
  action: {alignItems: 'flex-end'},
  title: {flexShrink: 1},
});

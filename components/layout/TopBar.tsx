import {useState, type FC, type ReactNode} from 'react';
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
  const [actionWidth, setActionWidth] = useState(MIN_TOUCH_SIZE);
  return (
    <View style={styles.bar}>
      <View style={[styles.back, {width: actionWidth}]}>
        <IconButton
          icon="left"
          variant="plain"
          accessibilityLabel={translate('back')}
          onPress={onBack ?? navigator.pop}
        />
      </View>
      <View style={styles.title}>
        {typeof title === 'string' ? (
          <Text role="heading" variant="emphasis" numberOfLines={1}>
            {title}
          </Text>
        ) : (
          title
        )}
      </View>
      <View
        style={styles.action}
        onLayout={({nativeEvent}) => setActionWidth(nativeEvent.layout.width)}>
        {action}
      </View>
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
  // As wide as the action, which centres the title, and the first to give way to a long title.
  back: {minWidth: MIN_TOUCH_SIZE, flexShrink: 1000},
  title: {flexGrow: 1, flexShrink: 1, alignItems: 'center'},
  action: {minWidth: MIN_TOUCH_SIZE, alignItems: 'flex-end'},
});

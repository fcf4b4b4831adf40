import type {FC} from 'react';
import {Pressable, View} from 'react-native';
import {Icon} from '../../../components/icons/Icon';
import {Text} from '../../../components/Text';
import {useTranslate} from '../../../helpers/locale';
import {createThemedStyles, FONTS} from '../../../helpers/theme';
import {tabMessages} from '../../../i18n/messages';
import type {TabName} from '../../../services/navigation';
import {TABS} from '../../../views/screens';

interface TabBarProps {
  selectedTab: TabName;
  bottomInset: number;
  onSelect: (tab: TabName) => void;
}

export const TabBar: FC<TabBarProps> = ({
  selectedTab,
  bottomInset,
  onSelect,
}) => {
  const styles = useStyles();
  const translate = useTranslate(tabMessages);
  return (
    <View role="tablist" style={[styles.bar, {paddingBottom: bottomInset}]}>
      {TABS.map(({name, icon}) => {
        const color = name === selectedTab ? 'accent' : 'secondaryText';
        return (
          <Pressable
            key={name}
            role="tab"
            aria-label={translate(name)}
            aria-selected={name === selectedTab}
            onPress={() => onSelect(name)}
            style={styles.tab}>
            <Icon name={icon} size={23} color={color} />
            <Text color={color} numberOfLines={1} style={styles.label}>
              {translate(name)}
            </Text>
          </Pressable>
        );
      })}
    </View>
  );
};

const useStyles = createThemedStyles(({colors}) => ({
  bar: {
    flexDirection: 'row',
    borderTopWidth: 1,
    borderColor: colors.separator,
    backgroundColor: colors.background,
  },
  tab: {
    flex: 1,
    minHeight: 49,
    alignItems: 'center',
    justifyContent: 'flex-end',
    gap: 3,
    paddingBottom: 2,
  },
  label: {fontFamily: FONTS.medium, fontSize: 10.5, lineHeight: 13},
}));

import type {FC, ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {SPACING} from '../../helpers/theme';
import {Text} from '../Text';

/** The large title of a tab's first screen. */
export const TitleBar: FC<{title: string; action?: ReactNode}> = ({
  title,
  action,
}) => (
  <View style={styles.bar}>
    <Text
      role="heading"
      variant="title"
      numberOfLines={1}
      maxFontSizeMultiplier={1.2}
      style={styles.title}>
      {title}
    </Text>
    {action}
  </View>
);

const styles = StyleSheet.create({
  bar: {
    minHeight: 60,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.m,
    paddingHorizontal: SPACING.l,
  },
  title: {flex: 1},
});

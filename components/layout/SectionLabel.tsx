import type {FC, ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {SPACING} from '../../helpers/theme';
import {Text} from '../Text';

export const SectionLabel: FC<{label: string; action?: ReactNode}> = ({
  label,
  action,
}) => (
  <View style={styles.row}>
    <Text
      role="heading"
      variant="label"
      color="secondaryText"
      style={styles.label}>
      {label}
    </Text>
    {action}
  </View>
);

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.s,
    paddingHorizontal: SPACING.xs,
  },
  label: {flex: 1},
});

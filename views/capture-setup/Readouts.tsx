import type {FC} from 'react';
import {StyleSheet, View} from 'react-native';
import {Text} from '../../components/Text';
import {SPACING} from '../../helpers/theme';

interface Readout {
  value: string;
  label: string;
  isWarning?: boolean;
}

export const Readouts: FC<{items: Readout[]}> = ({items}) => (
  <View style={styles.row}>
    {items.map(({value, label, isWarning}, index) => (
      <View key={index} accessible style={styles.readout}>
        <Text
          variant="emphasis"
          color={isWarning ? 'unsteady' : 'text'}
          isTabular
          isCentered>
          {value}
        </Text>
        <Text variant="secondary" color="secondaryText" isCentered>
          {label}
        </Text>
      </View>
    ))}
  </View>
);

const styles = StyleSheet.create({
  row: {flexDirection: 'row', gap: SPACING.xs, paddingVertical: SPACING.xs},
  readout: {flex: 1},
});

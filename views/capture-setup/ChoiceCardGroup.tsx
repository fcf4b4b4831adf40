import type {FC, PropsWithChildren} from 'react';
import {StyleSheet, View} from 'react-native';
import {SectionLabel} from '../../components/layout/SectionLabel';
import {Text} from '../../components/Text';
import {SPACING} from '../../helpers/theme';

interface ChoiceCardGroupProps extends PropsWithChildren {
  label: string;
  footnotes?: string[];
}

export const ChoiceCardGroup: FC<ChoiceCardGroupProps> = ({
  label,
  footnotes = [],
  children,
}) => (
  <View style={styles.section}>
    <SectionLabel label={label} />
    <View role="radiogroup" accessibilityLabel={label} style={styles.cards}>
      {children}
    </View>
    {footnotes.map(footnote => (
      <Text
        key={footnote}
        variant="secondary"
        color="secondaryText"
        style={styles.footnote}>
        {footnote}
      </Text>
    ))}
  </View>
);

const styles = StyleSheet.create({
  section: {gap: SPACING.s},
  cards: {flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.s},
  footnote: {paddingHorizontal: SPACING.xs},
});

import {
  Children,
  Fragment,
  isValidElement,
  type FC,
  type PropsWithChildren,
} from 'react';
import {View} from 'react-native';
import {createThemedStyles, RADII, SPACING} from '../../helpers/theme';
import {SectionLabel} from '../layout/SectionLabel';
import {Text} from '../Text';

interface FormSectionProps extends PropsWithChildren {
  label?: string;
  footnote?: string;
}

/** A card of rows with separators between them. */
export const FormSection: FC<FormSectionProps> = ({
  label,
  footnote,
  children,
}) => {
  const styles = useStyles();
  const rows = Children.toArray(children).filter(isValidElement);
  return (
    <View style={styles.section}>
      {!!label && <SectionLabel label={label} />}
      <View style={styles.card}>
        {rows.map((row, index) => (
          <Fragment key={row.key}>
            {index > 0 && <View style={styles.separator} />}
            {row}
          </Fragment>
        ))}
      </View>
      {!!footnote && (
        <Text variant="secondary" color="secondaryText" style={styles.footnote}>
          {footnote}
        </Text>
      )}
    </View>
  );
};

const useStyles = createThemedStyles(({colors}) => ({
  section: {gap: SPACING.s},
  card: {
    backgroundColor: colors.surface,
    borderRadius: RADII.l,
    paddingHorizontal: SPACING.l,
  },
  separator: {height: 1, backgroundColor: colors.separator},
  footnote: {paddingHorizontal: SPACING.xs},
}));

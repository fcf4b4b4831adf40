import type {FC} from 'react';
import {View, type ViewProps} from 'react-native';
import {createThemedStyles, RADII, SPACING} from '../../helpers/theme';

/** A readout that lies on the camera image. */
export const Pill: FC<ViewProps> = ({style, ...props}) => {
  const styles = useStyles();
  return <View {...props} style={[styles.pill, style]} />;
};

const useStyles = createThemedStyles(({colors}) => ({
  pill: {
    minHeight: 36,
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.s,
    paddingHorizontal: SPACING.m,
    borderRadius: RADII.round,
    borderWidth: 1,
    borderColor: colors.separator,
    backgroundColor: colors.overlay,
  },
}));

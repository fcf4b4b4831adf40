import type {FC} from 'react';
import {View} from 'react-native';
import {createThemedStyles, RADII, SPACING} from '../helpers/theme';
import {Chip} from './Chip';
import {FileImage} from './FileImage';
import {Icon, type IconName} from './icons/Icon';

interface PanoramaThumbnailProps {
  /** Shown side by side. */
  imagePaths: string[];
  /** Short facts that lie on the picture, such as "360°". */
  labels?: string[];
  /** Shown if there is no image. */
  icon?: IconName;
}

export const PanoramaThumbnail: FC<PanoramaThumbnailProps> = ({
  imagePaths,
  labels = [],
  icon = 'picture',
}) => {
  const styles = useStyles();
  return (
    <View style={styles.frame}>
      {imagePaths.length === 0 && (
        <Icon name={icon} size={36} color="secondaryText" />
      )}
      {imagePaths.map(path => (
        <FileImage key={path} path={path} style={styles.image} />
      ))}
      <View style={styles.labels}>
        {labels.map(label => (
          <Chip key={label} label={label} tone="overlay" />
        ))}
      </View>
    </View>
  );
};

const useStyles = createThemedStyles(({colors}) => ({
  frame: {
    aspectRatio: 2.4,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 2,
    borderRadius: RADII.l,
    backgroundColor: colors.control,
    overflow: 'hidden',
  },
  image: {flex: 1, height: '100%'},
  labels: {
    position: 'absolute',
    left: 10,
    bottom: 10,
    flexDirection: 'row',
    gap: SPACING.xs,
  },
}));

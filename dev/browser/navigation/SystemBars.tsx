import type {FC} from 'react';
import {View} from 'react-native';
import type {EdgeInsets} from 'react-native-safe-area-context';
import {Text} from '../../../components/Text';
import {createThemedStyles, RADII} from '../../../helpers/theme';

/** Phones with a longer side than this have a sensor housing and a home indicator. */
const HOME_BUTTON_PHONE_MAX_LENGTH = 740;

export const getPhoneInsets = (width: number, height: number): EdgeInsets => {
  const isPortrait = height > width;
  if (Math.max(width, height) <= HOME_BUTTON_PHONE_MAX_LENGTH) {
    return {top: isPortrait ? 20 : 0, right: 0, bottom: 0, left: 0};
  }
  return isPortrait
    ? {top: 54, right: 0, bottom: 34, left: 0}
    : {top: 0, right: 54, bottom: 21, left: 54};
};

/** Draws what a phone shows in its insets, so that an overlap with the app is visible. */
export const SystemBars: FC<{insets: EdgeInsets}> = ({insets}) => {
  const styles = useStyles();
  return (
    <View aria-hidden style={styles.overlay}>
      {insets.top > 0 && (
        <View style={[styles.statusBar, {height: insets.top}]}>
          <Text variant="control" isCentered style={styles.statusSide}>
            9:41
          </Text>
          {insets.bottom > 0 && <View style={styles.sensorHousing} />}
          <View style={styles.statusSide} />
        </View>
      )}
      {insets.bottom > 0 && <View style={styles.homeIndicator} />}
    </View>
  );
};

const useStyles = createThemedStyles(({colors}) => ({
  overlay: {position: 'absolute', inset: 0, pointerEvents: 'none'},
  statusBar: {flexDirection: 'row', alignItems: 'center'},
  statusSide: {flex: 1},
  sensorHousing: {
    width: 120,
    height: 34,
    borderRadius: RADII.round,
    backgroundColor: '#000000',
  },
  homeIndicator: {
    position: 'absolute',
    bottom: 8,
    alignSelf: 'center',
    width: 134,
    height: 5,
    borderRadius: RADII.round,
    backgroundColor: colors.text,
  },
}));

import {memo} from 'react';
import {StyleSheet, View} from 'react-native';
import {PanoramaThumbnail} from '../../components/PanoramaThumbnail';
import {Text} from '../../components/Text';
import {Touchable} from '../../components/Touchable';
import {countMegapixels} from '../../domain/geometry';
import {useFormatters, useTranslate} from '../../helpers/locale';
import {SPACING} from '../../helpers/theme';
import type {ViewerSource} from '../../services/navigation';
import type {RecentPanorama} from '../../store/viewer/recentPanoramas';
import {messages} from './messages';

interface RecentCardProps {
  panorama: RecentPanorama;
  onOpen: (source: ViewerSource) => void;
}

export const RecentCard = memo<RecentCardProps>(({panorama, onOpen}) => {
  const translate = useTranslate(messages);
  const {formatDay, formatMegapixels} = useFormatters();
  const {name, source, date, thumbnailPath} = panorama;
  return (
    <Touchable
      accessibilityLabel={name}
      onPress={() => onOpen(source)}
      style={styles.card}>
      <PanoramaThumbnail
        imagePaths={[thumbnailPath]}
        labels={source.kind === 'project' ? [] : [translate('fromLibrary')]}
      />
      <View style={styles.caption}>
        <Text variant="emphasis" numberOfLines={1}>
          {name}
        </Text>
        <Text variant="secondary" color="secondaryText" isTabular>
          {`${formatDay(date)} · ${formatMegapixels(
            countMegapixels(panorama),
          )}`}
        </Text>
      </View>
    </Touchable>
  );
});

const styles = StyleSheet.create({
  card: {gap: SPACING.s},
  caption: {paddingHorizontal: SPACING.xs},
});

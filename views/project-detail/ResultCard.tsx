import type {FC} from 'react';
import {StyleSheet, View} from 'react-native';
import {Button} from '../../components/Button';
import {PanoramaThumbnail} from '../../components/PanoramaThumbnail';
import {Touchable} from '../../components/Touchable';
import {Text} from '../../components/Text';
import {FORMAT_NAMES} from '../../domain/presets';
import type {Project} from '../../domain/project';
import {getPyramidThumbnailPath} from '../../domain/projectPaths';
import type {Panorama} from '../../domain/stitching';
import {useFormatters, useTranslate} from '../../helpers/locale';
import {useNavigator} from '../../helpers/navigation';
import {SPACING} from '../../helpers/theme';
import {messages as projectMessages} from '../projects/messages';
import {messages} from './messages';

interface ResultCardProps {
  project: Project;
  panorama: Panorama;
  /** True if editing it is the screen's main action. */
  isPrimary: boolean;
}

export const ResultCard: FC<ResultCardProps> = ({
  project,
  panorama,
  isPrimary,
}) => {
  const translate = useTranslate(messages);
  const translateProject = useTranslate(projectMessages);
  const {formatBitDepth, formatBytes, formatFieldOfView, formatPixelSize} =
    useFormatters();
  const navigator = useNavigator();
  const {geometry, tilePyramid, encoding, bitDepth, fileBytes} =
    panorama.render;
  const ids = {projectId: project.id, panoramaId: panorama.id};
  const openViewer = () =>
    navigator.push({
      name: 'viewer',
      params: {source: {kind: 'project', ...ids}},
    });
  const labels = [
    ...(geometry.projection === 'planar' ? [] : [formatFieldOfView(geometry)]),
    ...(panorama.isHdr ? [translateProject('hdr')] : []),
  ];
  const facts = [
    formatPixelSize(geometry),
    FORMAT_NAMES[encoding.format],
    formatBitDepth(bitDepth),
    formatBytes(fileBytes),
  ];
  return (
    <View style={styles.card}>
      <Touchable
        accessibilityLabel={translate('resultPicture', {name: project.name})}
        onPress={openViewer}>
        <PanoramaThumbnail
          imagePaths={[getPyramidThumbnailPath(tilePyramid)]}
          labels={labels}
        />
      </Touchable>
      <Text
        variant="secondary"
        color="secondaryText"
        isTabular
        style={styles.facts}>
        {facts.join(' · ')}
      </Text>
      <View style={styles.buttons}>
        <Button
          label={translate('view')}
          icon="global"
          variant="secondary"
          style={styles.button}
          onPress={openViewer}
        />
        <Button
          label={translate('edit')}
          variant={isPrimary ? 'primary' : 'secondary'}
          style={styles.button}
          onPress={() => navigator.push({name: 'editor', params: ids})}
        />
      </View>
    </View>
  );
};

const styles = StyleSheet.create({
  card: {gap: SPACING.s},
  facts: {paddingHorizontal: SPACING.xs},
  buttons: {flexDirection: 'row', gap: SPACING.s},
  button: {flexGrow: 1, flexShrink: 1},
});

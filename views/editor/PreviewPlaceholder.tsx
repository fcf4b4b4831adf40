import type {FC} from 'react';
import {StyleSheet, View} from 'react-native';
import {Button} from '../../components/Button';
import {FileImage} from '../../components/FileImage';
import {Notice} from '../../components/Notice';
import {ProgressBar} from '../../components/ProgressBar';
import {Text} from '../../components/Text';
import {getPyramidThumbnailPath} from '../../domain/projectPaths';
import type {Render} from '../../domain/stitching';
import {useTranslate} from '../../helpers/locale';
import {SPACING} from '../../helpers/theme';
import type {TaskState} from '../../helpers/useTask';
import {commonMessages, errorMessages} from '../../i18n/messages';
import {messages} from './messages';

/** The saved result, which stands in while there is no preview to edit. */
export const SavedPicture: FC<{render: Render}> = ({render}) => (
  <FileImage
    path={getPyramidThumbnailPath(render.tilePyramid)}
    resizeMode="contain"
    style={styles.picture}
  />
);

/** Takes the place of the tools while the preview loads, and if it fails. */
export const PreviewStatus: FC<{task: TaskState<unknown>}> = ({
  task: {errorCode, fraction, restart},
}) => {
  const translate = useTranslate(messages);
  const translateCommon = useTranslate(commonMessages);
  const translateError = useTranslate(errorMessages);
  return (
    <View style={styles.status}>
      {errorCode ? (
        <Notice
          tone="error"
          title={translateError(errorCode)}
          body={translate('previewFailedBody')}>
          <Button
            variant="secondary"
            label={translateCommon('tryAgain')}
            onPress={restart}
          />
        </Notice>
      ) : (
        <>
          <Text variant="secondary" color="secondaryText" isCentered>
            {translate('loadingPreview')}
          </Text>
          <ProgressBar
            fraction={fraction}
            accessibilityLabel={translate('loadingPreview')}
          />
        </>
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  picture: {flex: 1, margin: SPACING.xl, marginBottom: 2 * SPACING.xl},
  status: {
    minHeight: 150,
    justifyContent: 'center',
    gap: SPACING.m,
    paddingHorizontal: SPACING.l,
  },
});

import type {FC} from 'react';
import {StyleSheet, View} from 'react-native';
import {FormSection} from '../../components/forms/FormSection';
import {Row} from '../../components/forms/Row';
import {StateMessage} from '../../components/layout/StateMessage';
import {PanoramaThumbnail} from '../../components/PanoramaThumbnail';
import {useTranslate} from '../../helpers/locale';
import {SPACING} from '../../helpers/theme';
import {errorMessages} from '../../i18n/messages';
import type {
  ImportOutcome,
  ImportSource,
} from '../../store/importing/importFiles';
import {messages} from './messages';

const THUMBNAIL_COUNT = 5;

/** Returns at most `count` items, spread over the whole list. */
const sampleEvenly = <Item,>(items: Item[], count: number): Item[] =>
  items.filter((_item, index) => index % Math.ceil(items.length / count) === 0);

export const ImportSummary: FC<{
  source: ImportSource;
  outcome: ImportOutcome;
}> = ({source, outcome: {frames, candidateCount, skippedFiles}}) => {
  const translate = useTranslate(messages);
  const translateError = useTranslate(errorMessages);
  const isVideo = source === 'video';
  const body = isVideo
    ? translate('videoDoneBody', {count: candidateCount - frames.length})
    : translate('skippedBody', {count: skippedFiles.length});
  const skippedList = skippedFiles.length > 0 && (
    <FormSection label={translate('skippedFiles')}>
      {skippedFiles.map(({name, code}, index) => (
        <Row key={index} label={name} hint={translateError(code)} />
      ))}
    </FormSection>
  );

  if (frames.length === 0) {
    return (
      <StateMessage
        icon="file-exclamation"
        tone="error"
        title={translate('nothingImported')}
        body={body}>
        {skippedList}
      </StateMessage>
    );
  }
  return (
    <StateMessage
      illustration={
        <View style={styles.thumbnails}>
          <PanoramaThumbnail
            imagePaths={sampleEvenly(frames, THUMBNAIL_COUNT).map(
              ({thumbnailPath}) => thumbnailPath,
            )}
          />
        </View>
      }
      title={translate(isVideo ? 'videoDone' : 'photosDone', {
        count: frames.length,
      })}
      body={body}>
      {skippedList}
    </StateMessage>
  );
};

const styles = StyleSheet.create({
  thumbnails: {alignSelf: 'stretch', marginHorizontal: -SPACING.l},
});

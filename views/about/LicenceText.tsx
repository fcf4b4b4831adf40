import type {FC} from 'react';
import {StyleSheet, View} from 'react-native';
import {FormSection} from '../../components/forms/FormSection';
import {Row} from '../../components/forms/Row';
import {Screen} from '../../components/layout/Screen';
import {TopBar} from '../../components/layout/TopBar';
import {Text} from '../../components/Text';
import {useTranslate} from '../../helpers/locale';
import {SPACING} from '../../helpers/theme';
import type {ScreenParams} from '../../services/navigation';
import {messages} from './messages';
import {LICENCE_NOTICES} from './notices';

export const LicenceText: FC<ScreenParams['licenceText']> = ({name}) => {
  const translate = useTranslate(messages);
  const notice = LICENCE_NOTICES.find(other => other.name === name);
  return (
    <Screen header={<TopBar title={name} />}>
      <FormSection>
        <Row label={translate('licence')} value={notice?.licence} />
        {!!notice?.sourceUrl && (
          <Row label={translate('sourceCode')} hint={notice.sourceUrl} />
        )}
      </FormSection>
      <View style={styles.text}>
        {notice?.paragraphs.map((paragraph, index) => (
          <Text key={index} variant="secondary" selectable>
            {paragraph}
          </Text>
        ))}
      </View>
    </Screen>
  );
};

const styles = StyleSheet.create({
  text: {gap: SPACING.m, paddingHorizontal: SPACING.xs},
});

import type {FC} from 'react';
import {StyleSheet, View} from 'react-native';
import {FormSection} from '../../components/forms/FormSection';
import {LinkRow} from '../../components/forms/LinkRow';
import {Screen} from '../../components/layout/Screen';
import {TopBar} from '../../components/layout/TopBar';
import {Text} from '../../components/Text';
import {WireSphere} from '../../components/WireSphere';
import {useTranslate} from '../../helpers/locale';
import {useNavigator} from '../../helpers/navigation';
import {useServices} from '../../helpers/services';
import {SPACING} from '../../helpers/theme';
import {displayName} from '../../app.json';
import {messages} from './messages';

export const About: FC = () => {
  const translate = useTranslate(messages);
  const navigator = useNavigator();
  const {device} = useServices();
  return (
    <Screen header={<TopBar title={translate('title')} />}>
      <View style={styles.identity}>
        <WireSphere size={96} />
        <Text variant="heading">{displayName}</Text>
        <Text variant="secondary" color="secondaryText">
          {translate('version', {version: device.appVersion})}
        </Text>
      </View>
      <FormSection label={translate('privacy')}>
        <Text style={styles.statement}>{translate('privacyStatement')}</Text>
      </FormSection>
      <FormSection footnote={translate('credits')}>
        <LinkRow
          label={translate('licences')}
          onPress={() => navigator.push({name: 'licences', params: {}})}
        />
      </FormSection>
    </Screen>
  );
};

const styles = StyleSheet.create({
  identity: {alignItems: 'center', gap: SPACING.xs, paddingVertical: SPACING.s},
  statement: {paddingVertical: SPACING.l},
});

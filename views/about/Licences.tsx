import type {FC} from 'react';
import {FlatList, View} from 'react-native';
import {LinkRow} from '../../components/forms/LinkRow';
import {Screen} from '../../components/layout/Screen';
import {TopBar} from '../../components/layout/TopBar';
import {useTranslate} from '../../helpers/locale';
import {useNavigator} from '../../helpers/navigation';
import {createThemedStyles, RADII, SPACING} from '../../helpers/theme';
import {messages} from './messages';
import {LICENCE_NOTICES} from './notices';

const INITIAL_ROW_COUNT = 16;

/** The rows form one card, like a `FormSection`, which would mount all of them at once. */
const NoticeRow: FC<{index: number}> = ({index}) => {
  const styles = useStyles();
  const navigator = useNavigator();
  const {name, licence} = LICENCE_NOTICES[index];
  const isLast = index === LICENCE_NOTICES.length - 1;
  return (
    <View
      style={[styles.row, index === 0 && styles.first, isLast && styles.last]}>
      <LinkRow
        label={name}
        hint={licence}
        onPress={() => navigator.push({name: 'licenceText', params: {name}})}
      />
      {!isLast && <View style={styles.separator} />}
    </View>
  );
};

export const Licences: FC = () => {
  const styles = useStyles();
  const translate = useTranslate(messages);
  return (
    <Screen
      isScrollable={false}
      header={<TopBar title={translate('licences')} />}>
      <FlatList
        data={LICENCE_NOTICES}
        keyExtractor={({name}) => name}
        renderItem={({index}) => <NoticeRow index={index} />}
        initialNumToRender={INITIAL_ROW_COUNT}
        contentContainerStyle={styles.list}
      />
    </Screen>
  );
};

const useStyles = createThemedStyles(({colors}) => ({
  list: {padding: SPACING.l, paddingTop: SPACING.xs},
  row: {backgroundColor: colors.surface, paddingHorizontal: SPACING.l},
  first: {borderTopLeftRadius: RADII.l, borderTopRightRadius: RADII.l},
  last: {borderBottomLeftRadius: RADII.l, borderBottomRightRadius: RADII.l},
  separator: {height: 1, backgroundColor: colors.separator},
}));

import {useCallback, type FC} from 'react';
import {FlatList, StyleSheet, View} from 'react-native';
import {Button} from '../../components/Button';
import {EmptyStateMark} from '../../components/EmptyStateMark';
import {Screen} from '../../components/layout/Screen';
import {SectionLabel} from '../../components/layout/SectionLabel';
import {StateMessage} from '../../components/layout/StateMessage';
import {TitleBar} from '../../components/layout/TitleBar';
import {Notice} from '../../components/Notice';
import {useTranslate} from '../../helpers/locale';
import {useNavigator} from '../../helpers/navigation';
import {useServices} from '../../helpers/services';
import {SPACING} from '../../helpers/theme';
import {commonMessages, tabMessages} from '../../i18n/messages';
import type {ViewerSource} from '../../services/navigation';
import {useAppDispatch, useAppSelector} from '../../store/hooks';
import {clearLibraryPanoramas} from '../../store/viewer/libraryPanoramas';
import {selectRecentPanoramas} from '../../store/viewer/recentPanoramas';
import {useLibraryPicker} from '../viewer/useLibraryPicker';
import {messages} from './messages';
import {RecentCard} from './RecentCard';

export const ViewerHome: FC = () => {
  const navigator = useNavigator();
  const dispatch = useAppDispatch();
  const {permissions} = useServices();
  const translate = useTranslate(messages);
  const translateCommon = useTranslate(commonMessages);
  const translateTab = useTranslate(tabMessages);
  const panoramas = useAppSelector(selectRecentPanoramas);
  const openViewer = useCallback(
    (source: ViewerSource) =>
      navigator.push({name: 'tabViewer', params: {source}}),
    [navigator],
  );
  const {isDenied, pickPanorama} = useLibraryPicker(openViewer);

  const header = <TitleBar title={translateTab('viewer')} />;
  const libraryButton = isDenied ? (
    <Button
      label={translateCommon('openSettings')}
      onPress={permissions.openSystemSettings}
    />
  ) : (
    <Button
      label={translate('openLibrary')}
      icon="picture"
      onPress={pickPanorama}
    />
  );

  if (panoramas.length === 0) {
    return (
      <Screen header={header}>
        <StateMessage
          icon={isDenied ? 'lock' : undefined}
          illustration={!isDenied && <EmptyStateMark />}
          title={translate(isDenied ? 'deniedTitle' : 'emptyTitle')}
          body={translate(isDenied ? 'deniedBody' : 'emptyBody')}>
          {libraryButton}
          <Button
            label={translate('capture')}
            icon="camera"
            variant="secondary"
            onPress={() => navigator.openTab('capture')}
          />
        </StateMessage>
      </Screen>
    );
  }

  return (
    <Screen header={header} isScrollable={false}>
      <FlatList
        data={panoramas}
        keyExtractor={({id}) => id}
        renderItem={({item}) => (
          <RecentCard panorama={item} onOpen={openViewer} />
        )}
        contentContainerStyle={styles.list}
        ListFooterComponent={
          panoramas.some(({source}) => source.kind === 'recent') ? (
            <Button
              label={translate('clearLibrary')}
              variant="plain"
              onPress={() => dispatch(clearLibraryPanoramas())}
            />
          ) : null
        }
        ListHeaderComponent={
          <View style={styles.listHeader}>
            {isDenied ? (
              <Notice
                icon="lock"
                title={translate('deniedTitle')}
                body={translate('deniedBody')}>
                {libraryButton}
              </Notice>
            ) : (
              libraryButton
            )}
            <SectionLabel label={translate('recent')} />
          </View>
        }
      />
    </Screen>
  );
};

const styles = StyleSheet.create({
  list: {
    gap: SPACING.l,
    paddingHorizontal: SPACING.l,
    paddingTop: SPACING.xs,
    paddingBottom: SPACING.l,
  },
  listHeader: {gap: SPACING.xl, marginBottom: -SPACING.s},
});

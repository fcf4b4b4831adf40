import type {FC} from 'react';
import {StyleSheet, View} from 'react-native';
import {useTranslate} from '../../helpers/locale';
import {SPACING} from '../../helpers/theme';
import {commonMessages} from '../../i18n/messages';
import {Button} from '../Button';
import {TaskProgress, type TaskProgressProps} from '../TaskProgress';
import {WireSphere} from '../WireSphere';
import {Screen} from './Screen';
import {TopBar} from './TopBar';
import {useIsLandscape} from './useViewport';

const MARK_SIZE = 160;

interface TaskScreenProps extends TaskProgressProps {
  screenTitle: string;
  onCancel: () => void;
}

/** A whole screen that waits for the engine and has no picture to show yet. */
export const TaskScreen: FC<TaskScreenProps> = ({
  screenTitle,
  onCancel,
  ...progress
}) => {
  const translate = useTranslate(commonMessages);
  const isLandscape = useIsLandscape();
  return (
    <Screen
      header={<TopBar title={screenTitle} />}
      footer={
        <Button
          label={translate('cancel')}
          variant="secondary"
          onPress={onCancel}
        />
      }>
      <View style={styles.content}>
        {!isLandscape && (
          <View style={styles.mark}>
            <WireSphere size={MARK_SIZE} />
          </View>
        )}
        <TaskProgress {...progress} />
      </View>
    </Screen>
  );
};

const styles = StyleSheet.create({
  content: {flexGrow: 1, justifyContent: 'center', gap: SPACING.xxl},
  mark: {alignItems: 'center'},
});

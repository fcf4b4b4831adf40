import type {FC} from 'react';
import {StyleSheet} from 'react-native';
import {SPACING} from '../../helpers/theme';
import {Button, type ButtonProps} from '../Button';
import {Text} from '../Text';
import {Sheet, type SheetProps} from './Sheet';
import {useSheetAction} from './useSheetAction';

export type SheetButton = Pick<
  ButtonProps,
  'label' | 'onPress' | 'variant' | 'icon' | 'isDisabled'
>;

export interface ActionSheetProps extends Omit<SheetProps, 'onHidden'> {
  body?: string;
  /** Each closes the sheet, then runs. */
  actions: SheetButton[];
}

export const ActionSheet: FC<ActionSheetProps> = ({
  body,
  actions,
  ...sheetProps
}) => {
  const {closeAndRun, onHidden} = useSheetAction(sheetProps.onClose);
  return (
    <Sheet {...sheetProps} onHidden={onHidden}>
      {!!body && (
        <Text color="secondaryText" style={styles.body}>
          {body}
        </Text>
      )}
      {actions.map(action => (
        <Button
          key={action.label}
          variant="secondary"
          {...action}
          onPress={() => closeAndRun(action.onPress)}
        />
      ))}
    </Sheet>
  );
};

const styles = StyleSheet.create({body: {marginBottom: SPACING.s}});

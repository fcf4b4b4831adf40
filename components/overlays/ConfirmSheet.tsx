import type {FC} from 'react';
import {useTranslate} from '../../helpers/locale';
import {commonMessages} from '../../i18n/messages';
import {ActionSheet, type ActionSheetProps} from './ActionSheet';

interface ConfirmSheetProps extends Omit<ActionSheetProps, 'actions'> {
  confirmLabel: string;
  /** Defaults to "Cancel". */
  dismissLabel?: string;
  onConfirm: () => void;
}

/** Asks before something is deleted, discarded or stopped. */
export const ConfirmSheet: FC<ConfirmSheetProps> = ({
  confirmLabel,
  dismissLabel,
  onConfirm,
  ...sheetProps
}) => {
  const translate = useTranslate(commonMessages);
  return (
    <ActionSheet
      {...sheetProps}
      actions={[
        {label: confirmLabel, variant: 'destructive', onPress: onConfirm},
        {label: dismissLabel ?? translate('cancel'), onPress: () => {}},
      ]}
    />
  );
};

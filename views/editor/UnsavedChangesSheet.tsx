import type {FC} from 'react';
import {ActionSheet} from '../../components/overlays/ActionSheet';
import {useTranslate} from '../../helpers/locale';
import {commonMessages} from '../../i18n/messages';
import {messages} from './messages';

interface UnsavedChangesSheetProps {
  isVisible: boolean;
  /** What the user was about to do. */
  intent: 'leave' | 'view';
  onSave: () => void;
  onContinueUnsaved: () => void;
  onClose: () => void;
}

export const UnsavedChangesSheet: FC<UnsavedChangesSheetProps> = ({
  intent,
  onSave,
  onContinueUnsaved,
  ...sheetProps
}) => {
  const translate = useTranslate(messages);
  const translateCommon = useTranslate(commonMessages);
  const isLeaving = intent === 'leave';
  return (
    <ActionSheet
      {...sheetProps}
      title={translate('unsavedTitle')}
      body={translate(isLeaving ? 'leaveBody' : 'viewBody')}
      actions={[
        {
          label: translate(isLeaving ? 'saveAndLeave' : 'saveAndView'),
          variant: 'primary',
          onPress: onSave,
        },
        {
          label: isLeaving
            ? translateCommon('discard')
            : translate('viewSaved'),
          variant: isLeaving ? 'destructive' : 'secondary',
          onPress: onContinueUnsaved,
        },
        {label: translateCommon('keepEditing'), onPress: () => {}},
      ]}
    />
  );
};

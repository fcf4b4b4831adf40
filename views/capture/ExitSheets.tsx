import type {FC} from 'react';
import {
  ActionSheet,
  type SheetButton,
} from '../../components/overlays/ActionSheet';
import {useTranslate} from '../../helpers/locale';
import {exitMessages} from './messages';
import type {CaptureExit} from './useCaptureExit';

interface ExitSheetsProps {
  exit: CaptureExit;
  capturedCount: number;
}

export const ExitSheets: FC<ExitSheetsProps> = ({exit, capturedCount}) => {
  const translate = useTranslate(exitMessages);
  const keepShooting: SheetButton = {
    label: translate('keepShooting'),
    onPress: () => {},
  };
  const discard: SheetButton = {
    label: translate('discard'),
    variant: 'destructive',
    onPress: exit.discardCapture,
  };
  return (
    <>
      <ActionSheet
        isVisible={exit.question === 'leave'}
        title={translate('leaveTitle')}
        body={translate('leaveBody', {count: capturedCount})}
        onClose={exit.dismissQuestion}
        actions={[
          {
            label: translate('saveForLater'),
            variant: 'primary',
            onPress: exit.saveForLater,
          },
          discard,
          keepShooting,
        ]}
      />
      <ActionSheet
        isVisible={exit.question === 'tooFew'}
        title={translate('tooFewTitle')}
        body={translate('tooFewBody')}
        onClose={exit.dismissQuestion}
        actions={[{...keepShooting, variant: 'primary'}, discard]}
      />
    </>
  );
};

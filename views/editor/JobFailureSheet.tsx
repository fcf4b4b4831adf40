import {useState, type FC} from 'react';
import {
  ActionSheet,
  type ActionSheetProps,
} from '../../components/overlays/ActionSheet';
import {FULL_SIZE_TIFF} from '../../domain/stitching';
import {useTranslate} from '../../helpers/locale';
import {useServices} from '../../helpers/services';
import {commonMessages, errorMessages} from '../../i18n/messages';
import {messages} from './messages';
import type {JobFailure, RenderJobRunner} from './useRenderJob';

type SheetContent = Pick<ActionSheetProps, 'title' | 'body' | 'actions'>;

/** Names why a save or export failed, and offers the next step. */
export const JobFailureSheet: FC<{runner: RenderJobRunner}> = ({
  runner: {failure, startJob, dismissFailure},
}) => {
  const {permissions} = useServices();
  const translate = useTranslate(messages);
  const translateCommon = useTranslate(commonMessages);
  const translateError = useTranslate(errorMessages);
  // The content stays while the sheet slides out.
  const [shownFailure, setShownFailure] = useState(failure);
  if (failure && failure !== shownFailure) {
    setShownFailure(failure);
  }

  const getContent = ({job, errorCode}: JobFailure): SheetContent => {
    switch (errorCode) {
      case 'permissionDenied':
        return {
          title: translate('deniedTitle'),
          body: translate('deniedBody'),
          actions: [
            {
              label: translateCommon('openSettings'),
              variant: 'primary',
              onPress: permissions.openSystemSettings,
            },
            {
              label: translate('share'),
              onPress: () => startJob({...job, destination: 'shareSheet'}),
            },
          ],
        };
      case 'formatLimitExceeded':
        return {
          title: translateError(errorCode),
          body: translate('formatLimitBody'),
          actions: [
            {
              label: translate('useTiff'),
              variant: 'primary',
              onPress: () => startJob({...job, encoding: FULL_SIZE_TIFF}),
            },
            {
              label: translate('scaleToFit'),
              onPress: () => startJob({...job, scalesToFit: true}),
            },
          ],
        };
      default:
        return {
          title: translateError(errorCode),
          body: translate(
            errorCode === 'notEnoughStorage' ? 'storageBody' : 'failedBody',
          ),
          actions: [
            {
              label: translateCommon('tryAgain'),
              variant: 'primary',
              onPress: () => startJob(job),
            },
          ],
        };
    }
  };

  return (
    shownFailure && (
      <ActionSheet
        {...getContent(shownFailure)}
        isVisible={failure !== null}
        onClose={dismissFailure}
      />
    )
  );
};

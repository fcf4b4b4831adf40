import {useState, type FC} from 'react';
import {Button} from '../../components/Button';
import {Notice} from '../../components/Notice';
import {useShowToast} from '../../components/overlays/Toast';
import {MAX_TARGET_COUNT, type CapturePlan} from '../../domain/capture/plan';
import {getErrorCode} from '../../domain/errors';
import {useTranslate} from '../../helpers/locale';
import {useNavigator} from '../../helpers/navigation';
import {errorMessages} from '../../i18n/messages';
import {createCaptureProject} from '../../store/capture/captureProject';
import {useAppDispatch} from '../../store/hooks';
import {messages} from './messages';

interface StartButtonProps {
  /** Null while the form is invalid. */
  plan: CapturePlan | null;
  isDisabled?: boolean;
}

export const StartButton: FC<StartButtonProps> = ({plan, isDisabled}) => {
  const dispatch = useAppDispatch();
  const navigator = useNavigator();
  const showToast = useShowToast();
  const translate = useTranslate(messages);
  const translateError = useTranslate(errorMessages);
  const [isStarting, setIsStarting] = useState(false);
  const isTooLarge = !!plan && plan.targetCount > MAX_TARGET_COUNT;

  const startCapture = async (validPlan: CapturePlan): Promise<void> => {
    setIsStarting(true);
    try {
      const projectId = await dispatch(createCaptureProject(validPlan));
      navigator.push({name: 'capture', params: {projectId}});
    } catch (error) {
      showToast({text: translateError(getErrorCode(error)), isError: true});
    } finally {
      setIsStarting(false);
    }
  };

  return (
    <>
      {isTooLarge && (
        <Notice
          title={translate('tooManyTitle')}
          body={translate('tooManyBody', {count: MAX_TARGET_COUNT})}
        />
      )}
      <Button
        label={translate('start')}
        isDisabled={!plan || isDisabled || isTooLarge || isStarting}
        onPress={() => plan && startCapture(plan)}
      />
    </>
  );
};

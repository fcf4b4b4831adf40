import {useEffect, useRef, type FC} from 'react';
import {Button} from '../../components/Button';
import {Notice} from '../../components/Notice';
import {MAX_TARGET_COUNT, type CapturePlan} from '../../domain/capture/plan';
import {useShowErrorToast} from '../../helpers/errorToast';
import {useTranslate} from '../../helpers/locale';
import {useIsScreenVisible, useNavigator} from '../../helpers/navigation';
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
  const showErrorToast = useShowErrorToast();
  const translate = useTranslate(messages);
  const isTooLarge = !!plan && plan.targetCount > MAX_TARGET_COUNT;

  // The button can be tapped until the capture screen covers it, and each start creates a project.
  const hasStarted = useRef(false);
  const isVisible = useIsScreenVisible();
  useEffect(() => {
    hasStarted.current = false;
  }, [isVisible]);

  const startCapture = async (): Promise<void> => {
    if (!plan || hasStarted.current) {
      return;
    }
    hasStarted.current = true;
    try {
      const projectId = await dispatch(createCaptureProject(plan));
      navigator.push({name: 'capture', params: {projectId}});
    } catch (error) {
      hasStarted.current = false;
      showErrorToast(error);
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
        isDisabled={!plan || isDisabled || isTooLarge}
        onPress={startCapture}
      />
    </>
  );
};

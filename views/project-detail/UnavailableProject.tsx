import {useState, type FC} from 'react';
import {Button} from '../../components/Button';
import {StateMessage} from '../../components/layout/StateMessage';
import type {ErrorCode} from '../../domain/errors';
import {useShowErrorToast} from '../../helpers/errorToast';
import {useTranslate} from '../../helpers/locale';
import {useAppDispatch, useAppSelector} from '../../store/hooks';
import {rebuildProject} from '../../store/projects/rebuild';
import {selectProjectSummary} from '../../store/projects/selectors';
import {messages} from './messages';

/** Says why a project's document cannot be loaded. */
export const UnavailableProject: FC<{
  projectId: string;
  errorCode: ErrorCode;
}> = ({projectId, errorCode}) => {
  const translate = useTranslate(messages);
  const dispatch = useAppDispatch();
  const showErrorToast = useShowErrorToast();
  const isDeleted = useAppSelector(
    state => !selectProjectSummary(state, projectId),
  );
  const [isRebuilding, setIsRebuilding] = useState(false);

  const rebuildDocument = (): void => {
    setIsRebuilding(true);
    dispatch(rebuildProject(projectId))
      .catch(showErrorToast)
      .finally(() => setIsRebuilding(false));
  };

  if (isDeleted) {
    return (
      <StateMessage
        icon="delete"
        tone="neutral"
        title={translate('missingTitle')}
        body={translate('missingBody')}
      />
    );
  }
  const isNewerVersion = errorCode === 'unsupportedFormat';
  return (
    <StateMessage
      icon="file-exclamation"
      tone="error"
      title={translate('damagedTitle')}
      body={translate(isNewerVersion ? 'newerVersionBody' : 'damagedBody')}>
      {!isNewerVersion && (
        <Button
          label={translate(isRebuilding ? 'rebuilding' : 'rebuild')}
          isDisabled={isRebuilding}
          onPress={rebuildDocument}
        />
      )}
    </StateMessage>
  );
};

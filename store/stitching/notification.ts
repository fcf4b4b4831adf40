import {errorMessages, notificationMessages} from '../../i18n/messages';
import {getIntl} from '../intl';
import {loadProject} from '../projects/documents';
import type {AppThunk} from '../types';

export const notifyStitchEnded =
  (projectId: string): AppThunk<Promise<void>> =>
  async (dispatch, _getState, {notifications}) => {
    const {project, jobs} = await dispatch(loadProject(projectId));
    const intl = dispatch(getIntl());
    const errorCode = jobs.find(job => job.errorCode)?.errorCode;
    await notifications.showNotification({
      title: errorCode
        ? intl.formatMessage(errorMessages[errorCode])
        : intl.formatMessage(notificationMessages.done, {count: jobs.length}),
      body: project.name,
      channelName: intl.formatMessage(notificationMessages.channel),
    });
  };

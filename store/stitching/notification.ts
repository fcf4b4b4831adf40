import {defineMessages} from '../../i18n/defineMessages';
import {errorMessages} from '../../i18n/messages';
import {getIntl} from '../intl';
import {loadProject} from '../projects/documents';
import type {AppThunk} from '../types';

export const messages = defineMessages('stitchNotification', {
  channel: 'Finished panoramas',
  done: '{count, plural, one {Your panorama is ready} other {Your # panoramas are ready}}',
});

export const notifyStitchEnded =
  (projectId: string): AppThunk<Promise<void>> =>
  async (dispatch, _getState, {notifications}) => {
    const {project, jobs} = await dispatch(loadProject(projectId));
    const intl = dispatch(getIntl());
    const errorCode = jobs.find(job => job.errorCode)?.errorCode;
    await notifications.showNotification({
      title: errorCode
        ? intl.formatMessage(errorMessages[errorCode])
        : intl.formatMessage(messages.done, {count: jobs.length}),
      body: project.name,
      channelName: intl.formatMessage(messages.channel),
    });
  };

import type {ProjectMode} from '../../domain/project';
import {projectNameMessages} from '../../i18n/messages';
import {getIntl} from '../intl';
import type {AppThunk} from '../types';
import {selectProjectSummaries} from './selectors';

/** Returns a numbered name that no project has yet. */
export const getDefaultProjectName =
  (mode: ProjectMode): AppThunk<string> =>
  (dispatch, getState) => {
    const intl = dispatch(getIntl());
    const message =
      projectNameMessages[mode === 'planar' ? 'mosaic' : 'panorama'];
    const usedNames = new Set(
      selectProjectSummaries(getState()).map(({name}) => name),
    );
    for (let number = usedNames.size + 1; ; number++) {
      const name = intl.formatMessage(message, {number});
      if (!usedNames.has(name)) {
        return name;
      }
    }
  };

import type {SheetButton} from '../../components/overlays/ActionSheet';
import {isCaptured} from '../../domain/capture/targets';
import type {ProjectDocument} from '../../domain/project';
import {useTranslate} from '../../helpers/locale';
import {useNavigator} from '../../helpers/navigation';
import {messages} from './messages';

/** Returns the way to give the project more frames, or null if it has none. */
export const useAddFramesAction = (
  document: ProjectDocument | undefined,
): SheetButton | null => {
  const translate = useTranslate(messages);
  const navigator = useNavigator();
  if (!document) {
    return null;
  }
  const {
    project: {id: projectId, mode},
    targets,
  } = document;
  if (mode === 'imported' || mode === 'rig') {
    return {
      label: translate('addPhotos'),
      icon: 'picture',
      onPress: () =>
        navigator.push({name: 'import', params: {source: 'photos', projectId}}),
    };
  }
  return targets.every(isCaptured)
    ? null
    : {
        label: translate('continueCapture'),
        icon: 'camera',
        onPress: () => navigator.push({name: 'capture', params: {projectId}}),
      };
};

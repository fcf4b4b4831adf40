import {useEffect, useMemo, useState} from 'react';
import {useShowToast} from '../../components/overlays/Toast';
import {areEditsEqual, normalizeEdit} from '../../domain/editor/edit';
import {
  NO_EDIT,
  type PanoramaEdit,
  type PanoramaGeometry,
  type PlaneRect,
} from '../../domain/panorama';
import {useTranslate} from '../../helpers/locale';
import {findAutoCrop, type PanoramaModel} from '../../store/editor/previews';
import {useAppDispatch} from '../../store/hooks';
import {messages} from './messages';

/** The changes that leave the crop to the user or to auto-crop. */
export type Adjustment = Partial<Omit<PanoramaEdit, 'crop'>>;

export interface EditDraft {
  edit: PanoramaEdit;
  isUnsaved: boolean;
  canReset: boolean;
  /** While on, each adjustment is followed by a new auto-crop. */
  isAutoCropOn: boolean;
  /** True until `edit` has the crop that auto-crop is looking for. */
  isAutoCropPending: boolean;
  adjust(adjustment: Adjustment): void;
  setCrop(crop: PlaneRect): void;
  startAutoCrop(): void;
  reset(): void;
}

interface DraftState {
  edit: PanoramaEdit;
  autoCrop: 'off' | 'pending' | 'applied';
}

/** Holds the edit between gestures. `source` is null until the preview has loaded. */
export const useEditDraft = (
  model: PanoramaModel,
  savedEdit: PanoramaEdit,
  source: PanoramaGeometry | null,
): EditDraft => {
  const dispatch = useAppDispatch();
  const showToast = useShowToast();
  const translate = useTranslate(messages);
  const [state, setState] = useState<DraftState>({
    edit: savedEdit,
    autoCrop: 'off',
  });

  useEffect(() => {
    if (state.autoCrop !== 'pending') {
      return;
    }
    let isCurrent = true;
    const task = dispatch(findAutoCrop(model, state.edit));
    task.result.then(
      crop => {
        if (isCurrent) {
          setState({edit: {...state.edit, crop}, autoCrop: 'applied'});
        }
      },
      () => {
        if (isCurrent) {
          setState({...state, autoCrop: 'off'});
          showToast({text: translate('autoCropFailed'), isError: true});
        }
      },
    );
    return () => {
      isCurrent = false;
      task.cancel();
    };
  }, [dispatch, model, showToast, state, translate]);

  const actions = useMemo(
    () => ({
      adjust: (adjustment: Adjustment) =>
        setState(({edit, autoCrop}) => ({
          edit: {...edit, ...adjustment},
          autoCrop: autoCrop === 'off' ? 'off' : 'pending',
        })),
      setCrop: (crop: PlaneRect) =>
        setState(({edit}) => ({edit: {...edit, crop}, autoCrop: 'off'})),
      startAutoCrop: () => setState(({edit}) => ({edit, autoCrop: 'pending'})),
      reset: () => setState({edit: NO_EDIT, autoCrop: 'off'}),
    }),
    [],
  );

  const edit = useMemo(
    () => (source ? normalizeEdit(state.edit, source) : state.edit),
    [source, state.edit],
  );
  const isUnsaved =
    source !== null && !areEditsEqual(edit, normalizeEdit(savedEdit, source));
  return {
    ...actions,
    edit: isUnsaved ? edit : savedEdit,
    isUnsaved,
    canReset: source !== null && !areEditsEqual(edit, NO_EDIT),
    isAutoCropOn: state.autoCrop !== 'off',
    isAutoCropPending: state.autoCrop === 'pending',
  };
};

import {useFormik} from 'formik';
import {useEffect, useMemo, useState} from 'react';
import {useIntl} from 'react-intl';
import {
  DEFAULT_RIG_CAMERA,
  rigSchema,
  type Rig,
  type RigNumberField,
} from '../../domain/capture/rig';
import {rigChanged, selectCaptureSetup} from '../../store/capture/setupSlice';
import {useAppDispatch, useAppSelector, useSetting} from '../../store/hooks';

export type RigValues = Record<RigNumberField, string> &
  Pick<Rig, 'orientation'>;

export interface RigForm {
  formik: ReturnType<typeof useFormik<RigValues>>;
  /** Null while a field is invalid. */
  rig: Rig | null;
  formatField: (value: number) => string;
}

/** The Rig Guide form. It starts from the last valid values and remembers each valid change. */
export const useRigForm = (): RigForm => {
  const dispatch = useAppDispatch();
  const intl = useIntl();
  const overlapPct = useSetting('overlapPct');
  const rememberedRig = useAppSelector(selectCaptureSetup).rig;
  const formatField = (value: number): string =>
    intl.formatNumber(value, {useGrouping: false});

  const [initialValues] = useState((): RigValues => {
    const rig = rememberedRig ?? {...DEFAULT_RIG_CAMERA, overlapPct};
    return {
      focalMm: formatField(rig.focalMm),
      sensorWmm: formatField(rig.sensorWmm),
      sensorHmm: formatField(rig.sensorHmm),
      overlapPct: formatField(rig.overlapPct),
      orientation: rig.orientation,
    };
  });
  const formik = useFormik({
    initialValues,
    validationSchema: rigSchema,
    // The values apply as they are typed, and Start is outside the form.
    onSubmit: () => {},
  });

  const {values} = formik;
  const rig = useMemo(
    () => (rigSchema.isValidSync(values) ? rigSchema.cast(values) : null),
    [values],
  );
  useEffect(() => {
    if (rig && values !== initialValues) {
      dispatch(rigChanged(rig));
    }
  }, [dispatch, initialValues, rig, values]);

  return {formik, rig, formatField};
};

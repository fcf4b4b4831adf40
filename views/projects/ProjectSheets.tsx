import {useFormik} from 'formik';
import type {FC} from 'react';
import {object, string} from 'yup';
import {Button} from '../../components/Button';
import {TextField} from '../../components/forms/TextField';
import {
  ActionSheet,
  type SheetButton,
} from '../../components/overlays/ActionSheet';
import {ConfirmSheet} from '../../components/overlays/ConfirmSheet';
import {Sheet} from '../../components/overlays/Sheet';
import {getErrorCode} from '../../domain/errors';
import {MAX_PROJECT_NAME_LENGTH, type Project} from '../../domain/project';
import {useShowErrorToast} from '../../helpers/errorToast';
import {useTranslate} from '../../helpers/locale';
import {commonMessages, errorMessages} from '../../i18n/messages';
import {useAppDispatch} from '../../store/hooks';
import {deleteProject, renameProject} from '../../store/projects/management';
import {messages} from './messages';

export type ProjectSheetName = 'menu' | 'rename' | 'delete';

type NamedProject = Pick<Project, 'id' | 'name'>;

const RenameForm: FC<{project: NamedProject; onDone: () => void}> = ({
  project,
  onDone,
}) => {
  const translate = useTranslate(messages);
  const translateCommon = useTranslate(commonMessages);
  const translateError = useTranslate(errorMessages);
  const dispatch = useAppDispatch();
  const form = useFormik({
    initialValues: {name: project.name},
    validationSchema: object({
      name: string().trim().required(translate('nameRequired')),
    }),
    onSubmit: ({name}, {setFieldError}) =>
      dispatch(renameProject(project.id, name)).then(onDone, error =>
        setFieldError('name', translateError(getErrorCode(error))),
      ),
  });
  return (
    <>
      <TextField
        label={translate('name')}
        value={form.values.name}
        error={form.errors.name}
        maxLength={MAX_PROJECT_NAME_LENGTH}
        autoFocus
        selectTextOnFocus
        returnKeyType="done"
        onChangeText={form.handleChange('name')}
        onSubmitEditing={form.submitForm}
      />
      <Button label={translateCommon('save')} onPress={form.submitForm} />
    </>
  );
};

interface ProjectSheetsProps {
  project: NamedProject;
  /** Null hides them all. */
  sheetName: ProjectSheetName | null;
  onChangeSheet: (sheetName: ProjectSheetName | null) => void;
  /** Listed first in the menu. */
  extraActions?: SheetButton[];
  onDeleted?: () => void;
}

/** A project's menu, and the sheets that rename and delete it. */
export const ProjectSheets: FC<ProjectSheetsProps> = ({
  project,
  sheetName,
  onChangeSheet,
  extraActions = [],
  onDeleted,
}) => {
  const translate = useTranslate(messages);
  const translateCommon = useTranslate(commonMessages);
  const dispatch = useAppDispatch();
  const showErrorToast = useShowErrorToast();
  const closeSheet = () => onChangeSheet(null);
  return (
    <>
      <ActionSheet
        isVisible={sheetName === 'menu'}
        title={project.name}
        onClose={closeSheet}
        actions={[
          ...extraActions,
          {
            label: translate('rename'),
            icon: 'edit',
            onPress: () => onChangeSheet('rename'),
          },
          {
            label: translate('deleteProject'),
            icon: 'delete',
            variant: 'destructive',
            onPress: () => onChangeSheet('delete'),
          },
        ]}
      />
      <Sheet
        isVisible={sheetName === 'rename'}
        title={translate('rename')}
        onClose={closeSheet}>
        <RenameForm project={project} onDone={closeSheet} />
      </Sheet>
      <ConfirmSheet
        isVisible={sheetName === 'delete'}
        title={translate('deleteTitle', {name: project.name})}
        body={translate('deleteBody')}
        confirmLabel={translateCommon('delete')}
        onConfirm={() =>
          dispatch(deleteProject(project.id)).then(onDeleted, showErrorToast)
        }
        onClose={closeSheet}
      />
    </>
  );
};

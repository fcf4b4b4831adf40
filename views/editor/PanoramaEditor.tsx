import {useMemo, useState, type FC} from 'react';
import {StyleSheet} from 'react-native';
import {Button} from '../../components/Button';
import {TopBar} from '../../components/layout/TopBar';
import {TaskProgress} from '../../components/TaskProgress';
import type {OutputEncoding, Panorama} from '../../domain/stitching';
import {useTranslate} from '../../helpers/locale';
import {useBackHandler, useNavigator} from '../../helpers/navigation';
import {commonMessages, stageMessages} from '../../i18n/messages';
import type {EditorSlots} from './EditorLayout';
import {EditorWorkspace} from './EditorWorkspace';
import {ExportSheet} from './ExportSheet';
import {JobFailureSheet} from './JobFailureSheet';
import {messages} from './messages';
import {UnsavedChangesSheet} from './UnsavedChangesSheet';
import {useEditDraft} from './useEditDraft';
import {usePreview} from './usePreview';
import {
  useRenderJob,
  type Destination,
  type RenderJobRunner,
} from './useRenderJob';

const JobProgress: FC<{
  running: NonNullable<RenderJobRunner['running']>;
  onCancel: () => void;
}> = ({running: {destination, progress}, onCancel}) => {
  const translate = useTranslate(messages);
  const translateCommon = useTranslate(commonMessages);
  const translateStage = useTranslate(stageMessages);
  return (
    <>
      <TaskProgress
        title={translate(destination === 'project' ? 'saving' : 'exporting')}
        fraction={progress?.fraction ?? 0}
        hint={progress ? translateStage(progress.stage) : translate('waiting')}
      />
      <Button
        label={translateCommon('cancel')}
        variant="secondary"
        onPress={onCancel}
      />
    </>
  );
};

export const PanoramaEditor: FC<{projectId: string; panorama: Panorama}> = ({
  projectId,
  panorama,
}) => {
  const {id: panoramaId, modelDirectory, projection, render} = panorama;
  const navigator = useNavigator();
  const translate = useTranslate(messages);
  const translateCommon = useTranslate(commonMessages);
  const [openSheet, setOpenSheet] = useState<
    'export' | 'leave' | 'view' | null
  >(null);

  const model = useMemo(
    () => ({projectId, panoramaId, modelDirectory, projection}),
    [projectId, panoramaId, modelDirectory, projection],
  );
  const previewTask = usePreview(model, 'fused');
  const preview = previewTask.result;
  const comparison = usePreview(
    preview && panorama.isHdr ? model : null,
    'middle',
  ).result;
  const draft = useEditDraft(model, render.edit, preview?.source ?? null);
  const runner = useRenderJob();
  const isBusy = runner.running !== null || draft.isAutoCropPending;

  const startJob = (
    destination: Destination,
    encoding: OutputEncoding,
    onSuccess?: () => void,
  ): void =>
    runner.startJob({
      projectId,
      panoramaId,
      edit: draft.edit,
      encoding,
      scalesToFit: false,
      destination,
      onSuccess,
    });
  const saveEdit = (onSuccess?: () => void): void =>
    startJob('project', render.encoding, onSuccess);
  const openViewer = (): void =>
    navigator.push({
      name: 'viewer',
      params: {source: {kind: 'project', projectId, panoramaId}},
    });
  const handleBack = (): void => {
    if (runner.running) {
      runner.cancelJob();
    } else if (draft.isUnsaved) {
      setOpenSheet('leave');
    } else {
      navigator.pop();
    }
  };
  useBackHandler(draft.isUnsaved || runner.running !== null, handleBack);
  const closeSheet = (): void => setOpenSheet(null);

  const slots: EditorSlots = {
    header: (
      <TopBar
        onBack={handleBack}
        title={
          <Button
            label={translate('reset')}
            variant="plain"
            isDisabled={!draft.canReset || runner.running !== null}
            onPress={draft.reset}
          />
        }
        action={
          <Button
            label={translateCommon('save')}
            variant="plain"
            isDisabled={!draft.isUnsaved || isBusy}
            onPress={saveEdit}
          />
        }
      />
    ),
    progress: runner.running && (
      <JobProgress running={runner.running} onCancel={runner.cancelJob} />
    ),
    footer: (
      <>
        <Button
          label={translate('openInViewer')}
          variant="secondary"
          isDisabled={isBusy}
          onPress={draft.isUnsaved ? () => setOpenSheet('view') : openViewer}
          style={styles.footerButton}
        />
        <Button
          label={translate('export')}
          isDisabled={isBusy}
          onPress={() => setOpenSheet('export')}
          style={styles.footerButton}
        />
      </>
    ),
  };

  return (
    <>
      <EditorWorkspace
        {...slots}
        render={render}
        previewTask={previewTask}
        comparison={comparison}
        draft={draft}
      />
      <ExportSheet
        isVisible={openSheet === 'export'}
        model={model}
        edit={draft.edit}
        initialPresetId={panorama.presetId}
        onExport={startJob}
        onClose={closeSheet}
      />
      <UnsavedChangesSheet
        intent="leave"
        isVisible={openSheet === 'leave'}
        onSave={() => saveEdit(navigator.pop)}
        onContinueUnsaved={navigator.pop}
        onClose={closeSheet}
      />
      <UnsavedChangesSheet
        intent="view"
        isVisible={openSheet === 'view'}
        onSave={() => saveEdit(openViewer)}
        onContinueUnsaved={openViewer}
        onClose={closeSheet}
      />
      <JobFailureSheet runner={runner} />
    </>
  );
};

const styles = StyleSheet.create({
  footerButton: {flexGrow: 1, flexShrink: 1, minWidth: '36%'},
});

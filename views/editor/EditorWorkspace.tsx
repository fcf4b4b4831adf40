import {useState, type FC} from 'react';
import {useSharedValue} from 'react-native-reanimated';
import type {Tool} from '../../domain/editor/handles';
import type {Panorama} from '../../domain/stitching';
import type {TaskState} from '../../helpers/useTask';
import type {LoadedPreview} from './EditedPicture';
import {EditorLayout, type EditorSlots} from './EditorLayout';
import {EditorStage} from './EditorStage';
import {PreviewStatus, SavedPicture} from './PreviewPlaceholder';
import {ToolBar} from './ToolBar';
import {ToolPanel} from './ToolPanel';
import type {EditDraft} from './useEditDraft';
import {useLiveEdit} from './useLiveEdit';

interface EditorWorkspaceProps extends EditorSlots {
  render: Panorama['render'];
  previewTask: TaskState<LoadedPreview>;
  comparison: LoadedPreview | null;
  draft: EditDraft;
}

/** Shows the saved picture until the preview has loaded. The layout stays mounted, so that no tap is lost. */
export const EditorWorkspace: FC<EditorWorkspaceProps> = ({
  render,
  previewTask,
  comparison,
  draft,
  ...slots
}) => {
  const preview = previewTask.result;
  const source = preview?.source ?? render.geometry;
  const [tool, setTool] = useState<Tool>('horizon');
  const live = useLiveEdit(draft.edit, source);
  const isAdjusting = useSharedValue(false);

  if (!preview) {
    return (
      <EditorLayout
        {...slots}
        stage={<SavedPicture render={render} />}
        tools={<PreviewStatus task={previewTask} />}
      />
    );
  }
  const toolProps = {tool, draft, live, isAdjusting};
  return (
    <EditorLayout
      {...slots}
      stage={
        <EditorStage {...toolProps} preview={preview} comparison={comparison} />
      }
      tools={
        <>
          <ToolPanel {...toolProps} source={source} />
          <ToolBar
            tool={tool}
            draft={draft}
            wraps={source.wraps}
            onToolChange={setTool}
          />
        </>
      }
    />
  );
};

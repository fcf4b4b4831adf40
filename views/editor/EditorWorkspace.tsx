import {useState, type FC} from 'react';
import {useSharedValue} from 'react-native-reanimated';
import type {Tool} from '../../domain/editor/handles';
import type {LoadedPreview} from './EditedPicture';
import {EditorLayout, type EditorSlots} from './EditorLayout';
import {EditorStage} from './EditorStage';
import {ToolBar} from './ToolBar';
import {ToolPanel} from './ToolPanel';
import type {EditDraft} from './useEditDraft';
import {useLiveEdit} from './useLiveEdit';

interface EditorWorkspaceProps extends EditorSlots {
  preview: LoadedPreview;
  comparison: LoadedPreview | null;
  draft: EditDraft;
}

/** The editor once its preview has loaded. */
export const EditorWorkspace: FC<EditorWorkspaceProps> = ({
  preview,
  comparison,
  draft,
  ...slots
}) => {
  const {source} = preview;
  const [tool, setTool] = useState<Tool>('horizon');
  const live = useLiveEdit(draft.edit, source);
  const isAdjusting = useSharedValue(false);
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

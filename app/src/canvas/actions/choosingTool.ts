import { selectElementCount, selectProject } from '../../store/selectors';
import { limitHitChanged } from '../../store/statusSlice';
import type { Editor, Tool } from '../editor/Editor';

/** Says so when the project is full, before any ink is spent. */
export function hasRoomToDraw({ host: { workspace, projectId } }: Editor): boolean {
  const state = workspace.store.getState();
  const used = selectElementCount(state, projectId);
  const allowed = selectProject(state, projectId)?.elementLimit ?? 0;
  if (used < allowed) return true;
  workspace.store.dispatch(
    limitHitChanged({
      limit: 'elements',
      details: { used, allowed, added: 1 },
      projectId,
      by: 'device',
    }),
  );
  return false;
}

export function chooseTool(editor: Editor, tool: Tool): void {
  editor.typing.stop();
  editor.panel.set(null);
  if (tool === 'pen' || tool === 'eraser' || tool === 'section') editor.select([]);
  // In a full project the eraser is the one that helps.
  editor.tool.set(tool === 'pen' && !hasRoomToDraw(editor) ? 'eraser' : tool);
}

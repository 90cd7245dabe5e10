import {
  CAPS,
  countElements,
  placeImport,
  readJsonCanvas,
  Refusal,
  writeJsonCanvas,
  type CanvasProblem,
} from '@corkloom/core';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { usePrompts } from '../../components/Prompts';
import type { PickedDocument } from '../../device/device';
import { useSaveDocument } from '../../hooks/useSaveDocument';
import { useByteSize } from '../../i18n/useByteSize';
import { useServices } from '../../services';
import { selectElementCount, selectProject } from '../../store/selectors';
import { boundsOfIds } from '../actions/navigating';
import { useEditor } from '../context';

export interface CanvasFiles {
  pickAndImport: () => void;
  importFrom: (document: PickedDocument) => void;
  exportAs: (name: string) => void;
}

/** Import and export of JSON Canvas. Both run on the device, so they work offline. */
export function useCanvasFiles(): CanvasFiles {
  const { t } = useTranslation(['canvas', 'account']);
  const editor = useEditor();
  const { device, workspace } = useServices();
  const { confirm, toast } = usePrompts();
  const navigation = useNavigation();
  const byteSize = useByteSize();
  const save = useSaveDocument();
  const { projectId } = editor.host;

  const load = async (document: PickedDocument | null): Promise<void> => {
    if (!document) return;
    if (document.bytes > CAPS.bodyBytes) throw new Refusal('too_large', document.name);
    const text = await document.readText();
    const state = workspace.store.getState();
    const room = {
      allowed: selectProject(state, projectId)?.elementLimit ?? 0,
      used: selectElementCount(state, projectId),
    };
    const { clip, skippedEdges } = readJsonCanvas(text, room);
    const ids = editor.edit(edit => placeImport(edit, clip));
    if (!ids) return;

    const bounds = boundsOfIds(editor, ids);
    if (bounds) editor.camera.flyTo(editor.camera.fitting(bounds));
    const title = t('import.done', { count: countElements(clip) });
    const positions =
      skippedEdges
        .slice(0, 12)
        .map(({ position }) => position)
        .join(', ') + (skippedEdges.length > 12 ? '…' : '');
    if (skippedEdges.length === 0) toast(title);
    else
      await confirm({
        title,
        message: t('import.skipped', { count: skippedEdges.length, positions }),
      });
  };

  const explain = async (error: unknown): Promise<void> => {
    const { code, details = {} } = error instanceof Refusal ? error.body : { code: undefined };
    const state = workspace.store.getState();
    const { user } = state.session;
    const canUpgrade =
      code === 'limit_reached' &&
      user?.plan === 'free' &&
      selectProject(state, projectId)?.ownerId === user.id;
    let message: string = t('import.unreadable');
    if (code === 'too_large') message = t('import.tooLarge', { most: byteSize(CAPS.bodyBytes) });
    if (code === 'limit_reached') message = t('import.overLimit', details);
    if (code === 'invalid_canvas')
      message = t(`import.problems.${details.problem as CanvasProblem}`, details);
    const action = canUpgrade ? t('account:upgrade.title') : undefined;
    if (await confirm({ title: t('import.failed'), message, action }))
      navigation.navigate('Upgrade', { limit: 'elements' });
  };

  return {
    pickAndImport: () => void device.documents.pick().then(load).catch(explain),
    importFrom: document => void load(document).catch(explain),
    exportAs: name =>
      void save({
        name,
        extension: 'canvas',
        mimeType: 'application/json',
        encoding: 'utf8',
        data: writeJsonCanvas(editor.scene.tables),
      }),
  };
}

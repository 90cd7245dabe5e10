import { cardText, containsPoint, type Card, type Point } from '@corkloom/core';
import { useEffect, useEffectEvent } from 'react';
import { chosenFileOf } from '../../../device/files';
import { pictureFrom } from '../../../files/pictures';
import { useServices } from '../../../services';
import { useEditor } from '../../context';
import type { Editor } from '../../editor/Editor';
import { useCanvasFiles } from '../../exchange/useCanvasFiles';
import { useFileCards } from './useFileCards';

/** A card that lacks its file and is under the pointer, or else a new one that is selected. */
function cardAwaitingFile({ scene, soleNode }: Editor, at?: Point): Card | undefined {
  const lacking = scene.shown.flatMap(({ record }) =>
    'kind' in record && 'path' in record.content && !record.content.path && !record.locked
      ? record
      : [],
  );
  return (
    lacking.find(card => at && containsPoint(card, at)) ??
    lacking.find(card => card.id === soleNode?.id && !cardText(card))
  );
}

/** Takes in files that were pasted or dropped on the canvas. */
export function useArrivedFiles(): void {
  const editor = useEditor();
  const { device, workspace } = useServices();
  const { importFrom } = useCanvasFiles();
  const { fill, place } = useFileCards();

  const takeIn = async (file: File, at?: Point): Promise<string | undefined> => {
    if (/\.canvas$/i.test(file.name))
      return void importFrom({ name: file.name, bytes: file.size, readText: () => file.text() });
    const chosen = chosenFileOf(file);
    const awaiting = cardAwaitingFile(editor, at);
    const isPicture = file.type.startsWith('image/') && awaiting?.kind !== 'file';
    // What the browser cannot draw, such as an SVG or a HEIC, stays a file.
    const picture = isPicture ? await pictureFrom(device.media, chosen) : null;
    if (awaiting?.kind !== (picture ? 'image' : 'file')) return place(picture ?? chosen, at);
    await fill(awaiting.id, picture ?? chosen);
    return awaiting.id;
  };

  const takeInAll = useEffectEvent(async () => {
    const { files = [], at } = editor.arrivedFiles.get() ?? {};
    const ids: string[] = [];
    // A full plan is told once, not for each file that is left.
    let isFull = false;
    const stopWatching = workspace.store.subscribe(() => {
      isFull ||= workspace.store.getState().status.limitHit !== null;
    });
    for (const file of files) {
      const id = isFull ? undefined : await takeIn(file, at);
      if (id) ids.push(id);
    }
    stopWatching();
    if (ids.length > 0) editor.select(ids);
  });
  useEffect(() => editor.arrivedFiles.subscribe(() => void takeInAll()), [editor]);
}

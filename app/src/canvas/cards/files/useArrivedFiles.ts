import { cardText, containsPoint, type Card, type Point } from '@corkloom/core';
import { useEffect, useEffectEvent } from 'react';
import { chosenFileOf, type ChosenFile, type Picture } from '../../../device/files';
import { pictureFrom } from '../../../files/pictures';
import { useServices } from '../../../services';
import { useEditor } from '../../context';
import type { Editor } from '../../editor/Editor';
import { useCanvasFiles } from '../../exchange/useCanvasFiles';
import { useFileCards } from './useFileCards';

const MOST_SHRINKING_AT_ONCE = 3;

const isCanvas = ({ name }: File): boolean => /\.canvas$/i.test(name);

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

  const prepare = async (file: File, into?: Card): Promise<ChosenFile | Picture> => {
    const chosen = chosenFileOf(file);
    if (!file.type.startsWith('image/') || into?.kind === 'file') return chosen;
    // What the browser cannot draw, such as an SVG or a HEIC, stays a file.
    return (await pictureFrom(device.media, chosen)) ?? chosen;
  };

  const takeIn = useEffectEvent(async () => {
    const { files: arrived = [], at } = editor.arrivedFiles.get() ?? {};
    for (const file of arrived.filter(isCanvas))
      importFrom({ name: file.name, bytes: file.size, readText: () => file.text() });
    const files = arrived.filter(file => !isCanvas(file));
    const awaiting = cardAwaitingFile(editor, at);
    const prepared: Promise<ChosenFile | Picture>[] = [];
    for (const [position, file] of files.entries()) {
      const turn = Promise.resolve(prepared[position - MOST_SHRINKING_AT_ONCE]);
      prepared.push(turn.then(() => prepare(file, position === 0 ? awaiting : undefined)));
    }

    const ids: string[] = [];
    // A full plan is told once, not for each file that is left.
    let isFull = false;
    const stopWatching = workspace.store.subscribe(() => {
      isFull ||= workspace.store.getState().status.limitHit !== null;
    });
    for (const next of prepared) {
      const file = await next;
      if (isFull) break;
      if (next === prepared[0] && awaiting?.kind === ('aspectRatio' in file ? 'image' : 'file')) {
        await fill(awaiting.id, file);
        ids.push(awaiting.id);
      } else {
        const id = await place(file, at);
        if (id) ids.push(id);
      }
    }
    stopWatching();
    if (ids.length > 0) editor.select(ids);
  });
  useEffect(() => editor.arrivedFiles.subscribe(() => void takeIn()), [editor]);
}

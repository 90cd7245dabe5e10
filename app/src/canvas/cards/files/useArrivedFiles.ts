import { useEffect, useEffectEvent } from 'react';
import { useEditor } from '../../context';
import { useCanvasFiles } from '../../exchange/useCanvasFiles';

/** Takes in files that were pasted or dropped on the canvas. */
export function useArrivedFiles(): void {
  const { arrivedFiles } = useEditor();
  const { importFrom } = useCanvasFiles();
  const takeIn = useEffectEvent(() => {
    for (const file of arrivedFiles.get()?.files ?? []) {
      if (/\.canvas$/i.test(file.name))
        importFrom({ name: file.name, bytes: file.size, readText: () => file.text() });
    }
  });
  useEffect(() => arrivedFiles.subscribe(() => takeIn()), [arrivedFiles]);
}

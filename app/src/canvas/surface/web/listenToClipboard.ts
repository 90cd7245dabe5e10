import { clipSchema, type Clip, type Point } from '@corkloom/core';
import { paste, takeSelection } from '../../actions/clipboard';
import { isDialogOpen, isField, locate, pointOn, type WebInput } from './input';

/** Carries copied cards whole to another tab, while other apps take the text beside it. */
const CLIP_TYPE = 'application/x-corkloom-clip';

function clipIn(data: DataTransfer): Clip | undefined {
  try {
    return clipSchema.parse(JSON.parse(data.getData(CLIP_TYPE)));
  } catch {
    return undefined;
  }
}

export function listenToClipboard(input: WebInput): void {
  const { surface, pointers, signal } = input;
  const { editor } = pointers;
  const isForCanvas = (event: Event): boolean => !isField(event.target) && !isDialogOpen();

  const receive = (data: DataTransfer, screen: Point | undefined): void => {
    const at = screen && editor.camera.toWorld(screen);
    // A spreadsheet offers its cells both as text and as a picture of them.
    const isCells = data.getData('text/html').includes('<table');
    editor.typing.stop();
    if (data.files.length > 0 && !isCells) editor.arrivedFiles.set({ files: [...data.files], at });
    else paste(editor, { text: data.getData('text/plain'), clip: clipIn(data) }, at);
  };
  const onCopy = (event: ClipboardEvent): void => {
    const copied =
      isForCanvas(event) && takeSelection(editor, event.type === 'cut' ? 'cut' : 'copy');
    if (!copied) return;
    event.preventDefault();
    event.clipboardData?.setData('text/plain', copied.text);
    event.clipboardData?.setData(CLIP_TYPE, JSON.stringify(copied.clip));
  };
  const onPaste = (event: ClipboardEvent): void => {
    if (!isForCanvas(event) || !event.clipboardData) return;
    event.preventDefault();
    receive(event.clipboardData, input.hoverAt);
  };
  const onDrop = (event: DragEvent): void => {
    if (!event.dataTransfer || (isField(event.target) && event.dataTransfer.files.length === 0))
      return;
    event.preventDefault();
    locate(input);
    receive(event.dataTransfer, pointOn(input, event));
  };

  document.addEventListener('copy', onCopy, { signal });
  document.addEventListener('cut', onCopy, { signal });
  document.addEventListener('paste', onPaste, { signal });
  surface.addEventListener('dragover', event => event.preventDefault(), { signal });
  surface.addEventListener('drop', onDrop, { signal });
}

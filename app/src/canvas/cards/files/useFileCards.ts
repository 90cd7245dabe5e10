import {
  CAPS,
  clamp,
  pictureCardSize,
  pictureHeight,
  PICTURE_RATIOS,
  type Point,
} from '@corkloom/core';
import type { ChosenFile, Picture } from '../../../device/files';
import { useAddFile } from '../../../files/useAddFile';
import { addCard, type NewCard } from '../../actions/creating';
import { useEditor } from '../../context';

type Incoming = ChosenFile | Picture;

interface FileCards {
  /** Puts a file into a card that is there. */
  fill: (cardId: string, file: Incoming | null) => Promise<void>;
  /** Makes a card for a file, and gives its id. */
  place: (file: Incoming, at?: Point) => Promise<string | undefined>;
}

function ratioOf({ aspectRatio }: Picture): number {
  return clamp(aspectRatio, PICTURE_RATIOS.least, PICTURE_RATIOS.most);
}

function cardFor(file: Incoming, path: string): NewCard {
  const { name, mimeType, bytes } = file;
  if (!('aspectRatio' in file)) {
    const content = { path, name, bytes, mimeType: mimeType.slice(0, CAPS.nameLength) };
    return { kind: 'file', content };
  }
  const aspectRatio = ratioOf(file);
  return {
    kind: 'image',
    content: { path, name, aspectRatio },
    size: pictureCardSize(aspectRatio),
  };
}

export function useFileCards(): FileCards {
  const editor = useEditor();
  const add = useAddFile();
  const owner = { projectId: editor.host.projectId };

  return {
    async fill(cardId, file) {
      if (!file) return;
      await add(owner, file, path => {
        // Read only now: the card may have changed while the chooser was open.
        const card = editor.scene.tables.cards[cardId];
        const made = cardFor(file, path);
        if (!card) return addCard(editor, made) !== undefined;
        const content = { ...card.content, ...made.content };
        const h = 'aspectRatio' in file ? pictureHeight(card.w, ratioOf(file)) : undefined;
        return editor.typing.changeContent(cardId, content, { h });
      });
    },

    async place(file, at) {
      let id: string | undefined;
      await add(owner, file, path => {
        id = addCard(editor, { ...cardFor(file, path), at, avoidsOthers: true });
        return id !== undefined;
      });
      return id;
    },
  };
}

import { outlineMarkdown, outlineOf } from '@corkloom/core';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';
import { Unreachable } from '../../api/ApiClient';
import { useDescribeError } from '../../i18n/useDescribeError';
import { Group } from '../../components/Group';
import { usePrompts } from '../../components/Prompts';
import { Row } from '../../components/Row';
import { Sheet } from '../../components/Sheet';
import { useCopy } from '../../hooks/useCopy';
import { useSaveDocument } from '../../hooks/useSaveDocument';
import { useTheme } from '../../theme/theme';
import { useEditor } from '../context';
import { Snapshot } from './Snapshot';

interface ShareSheetProps {
  projectName: string;
  sectionId: string | null;
  onClose: () => void;
}

export function ShareSheet({ projectName, sectionId, onClose }: ShareSheetProps): ReactElement {
  const { t } = useTranslation('canvas');
  const { colors } = useTheme();
  const editor = useEditor();
  const { toast } = usePrompts();
  const copy = useCopy();
  const describe = useDescribeError();
  const save = useSaveDocument();
  const [isCapturing, setCapturing] = useState(false);
  const name = editor.scene.section(sectionId)?.record.title || projectName;

  const markdown = (): string =>
    `${outlineMarkdown(outlineOf(editor.scene, sectionId), { title: sectionId ? undefined : name, untitled: t('untitled') })}\n`;
  const copyMarkdown = (): void => {
    copy(markdown());
    onClose();
  };
  const saveMarkdown = (): void =>
    void save({
      name,
      extension: 'md',
      mimeType: 'text/markdown',
      encoding: 'utf8',
      data: markdown(),
    }).then(onClose);
  const savePicture = (png: Promise<string>): void =>
    void png
      .then(
        data => save({ name, extension: 'png', mimeType: 'image/png', encoding: 'base64', data }),
        (error: unknown) =>
          toast(error instanceof Unreachable ? describe(error) : t('share.pictureFailed')),
      )
      .then(onClose);

  return (
    <>
      {isCapturing && <Snapshot sectionId={sectionId} onCapture={savePicture} />}
      <Sheet title={sectionId ? t('share.sectionTitle') : t('share.title')} onClose={onClose}>
        <Group>
          <Row
            icon="image-outline"
            label={t('share.picture')}
            caption={t('share.pictureCaption')}
            aria-busy={isCapturing}
            trailing={isCapturing && <ActivityIndicator color={colors.greyText} />}
            onPress={() => setCapturing(true)}
          />
          <Row
            icon="language-markdown-outline"
            label={t('share.markdown')}
            caption={t('share.markdownCaption')}
            onPress={saveMarkdown}
          />
          <Row
            icon="content-copy"
            label={t('share.copy')}
            caption={t('share.copyCaption')}
            onPress={copyMarkdown}
          />
        </Group>
      </Sheet>
    </>
  );
}

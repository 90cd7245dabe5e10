import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from '../components/IconButton';
import type { FileLabel } from '../device/files';
import { OPENING, useOpenFile } from './useOpenFile';

export function OpenFileButton({ path, ...label }: FileLabel & { path: string }): ReactElement {
  const { t } = useTranslation('files');
  const { open, isOpening } = useOpenFile(path, label);
  return (
    <IconButton icon={OPENING.icon} label={t(OPENING.label)} aria-busy={isOpening} onPress={open} />
  );
}

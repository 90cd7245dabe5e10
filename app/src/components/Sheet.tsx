import type { PropsWithChildren, ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useLayoutClass } from '../hooks/useLayoutClass';
import { Dialog } from './Dialog';
import { IconButton } from './IconButton';
import { LateSheet } from './LateSheet';
import { usePrompts } from './Prompts';

export interface SheetProps extends PropsWithChildren {
  title: string;
  onClose: () => void;
  /** Closing asks first, because something typed would be lost. */
  hasUnsavedInput?: boolean;
  /** A fixed height, for a list that changes as it is searched. */
  tall?: boolean;
  /** Stays above the scrolling content of a tall sheet. */
  pinned?: ReactNode;
  /** The dialog's width on a wide screen. */
  width?: number;
}

/** A bottom sheet on a phone, and a dialog on a wide screen. Open for as long as it is mounted. */
export function Sheet(props: SheetProps): ReactElement {
  const { t } = useTranslation();
  const { confirm } = usePrompts();
  const { isWide } = useLayoutClass();
  const { title, onClose, hasUnsavedInput, tall, pinned, width = 440, children } = props;

  const close = async (): Promise<void> => {
    const question = {
      title: t('discard.title'),
      message: t('discard.message'),
      action: t('discard.action'),
      destructive: true,
    };
    if (!hasUnsavedInput || (await confirm(question))) onClose();
  };
  const corner = <IconButton icon="close" label={t('close')} onPress={() => void close()} />;

  if (!isWide) return <LateSheet {...props} corner={corner} onClose={() => void close()} />;
  return (
    <Dialog
      title={title}
      width={width}
      tall={tall}
      pinned={pinned}
      corner={corner}
      onDismiss={() => void close()}
    >
      {children}
    </Dialog>
  );
}

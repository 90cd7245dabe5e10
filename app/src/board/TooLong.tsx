import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Text } from '../components/Text';

/** Says so when a text is past its limit. A field's own `maxLength` would cut a paste without a word. */
export function TooLong({ text, most }: { text: string; most: number }): ReactElement | null {
  const { t } = useTranslation();
  if (text.length <= most) return null;
  return (
    <Text type="caption" color="red" role="alert">
      {t('validation.tooLong', { most })}
    </Text>
  );
}

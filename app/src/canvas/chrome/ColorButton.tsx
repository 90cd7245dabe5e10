import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ColorChoices, ColorDot } from '../../components/ColorChoices';
import { PopoverButton } from './buttons';

interface ColorButtonProps {
  color: string | null;
  /** For a line, whose colour is the palette's strong one. */
  isLine?: boolean;
  onChange: (color: string | null) => void;
}

export function ColorButton({ color, isLine, onChange }: ColorButtonProps): ReactElement {
  const { t } = useTranslation();
  const choices = (close: () => void): ReactElement => (
    <ColorChoices
      color={color}
      isLine={isLine}
      onChange={chosen => {
        close();
        onChange(chosen);
      }}
    />
  );
  return (
    <PopoverButton label={t('color')} content={choices}>
      <ColorDot color={color} isLine={isLine} />
    </PopoverButton>
  );
}

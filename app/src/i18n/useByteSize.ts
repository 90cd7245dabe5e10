import { useTranslation } from 'react-i18next';

const UNITS = ['b', 'kb', 'mb', 'gb'] as const;

/** Words a number of bytes, as in "412 KB". */
export function useByteSize(): (bytes: number) => string {
  const { t } = useTranslation();
  return bytes => {
    const power = Math.min(UNITS.length - 1, Math.floor(Math.log2(Math.max(1, bytes)) / 10));
    const size = bytes / 1024 ** power;
    return t(`bytes.${UNITS[power] ?? 'b'}`, { size: Number(size.toFixed(size < 10 ? 1 : 0)) });
  };
}

import type { IconName } from '../components/Icon';
import type { FileLabel } from '../device/files';

/** Each pattern is tried on the type followed by the name. */
const ICONS: [RegExp, IconName][] = [
  [/^image\/|\.(jpe?g|png|gif|webp|heic|svg)$/i, 'file-image-outline'],
  [/^video\/|\.(mp4|mov|webm)$/i, 'file-video-outline'],
  [/^audio\/|\.(mp3|m4a|wav)$/i, 'file-music-outline'],
  [/\.(xlsx?|ods|csv|tsv|numbers)$/i, 'file-table-outline'],
  [/\.(pptx?|odp|key)$/i, 'file-chart-outline'],
  [/\.(zip|rar|7z|tar|gz)$/i, 'folder-zip-outline'],
  [/^text\/|\.(pdf|docx?|odt|rtf|pages|md|txt)$/i, 'file-document-outline'],
];

export function fileIconOf({ name, mimeType }: FileLabel): IconName {
  return ICONS.find(([pattern]) => pattern.test(`${mimeType} ${name}`))?.[1] ?? 'file-outline';
}

import { writeFile } from 'node:fs/promises';
import sharp, { type Metadata, type Sharp } from 'sharp';

const PICTURE_SIDE = 2_000;
const THUMBNAIL_SIDE = 640;
const QUALITY = 80;

// Uploads reach only these decoders: none for SVG, which can carry scripts.
sharp.block({ operation: ['VipsForeignLoad'] });
sharp.unblock({
  operation: ['Jpeg', 'Png', 'Webp', 'Nsgif', 'Heif'].map(format => `VipsForeignLoad${format}`),
});
// The cache goes by file name, and would answer with a file's contents from before it was rewritten.
sharp.cache(false);

function fitted(file: string, side: number, animated = false): Sharp {
  // Some cameras write files that raise warnings and show well.
  return sharp(file, { failOn: 'error', autoOrient: true, animated }).resize(side, side, {
    fit: 'inside',
    withoutEnlargement: true,
  });
}

/** Orientation and location are both metadata. */
function needsTidying({ width, height, exif, xmp, iptc, comments }: Metadata): boolean {
  return Math.max(width, height) > PICTURE_SIDE || Boolean(exif ?? xmp ?? iptc ?? comments);
}

async function decode(
  file: string,
  tidy: boolean,
): Promise<{ format: string; thumbnail: Buffer; tidied?: Buffer }> {
  const metadata = await sharp(file).metadata();
  // Of the HEIF family, sharp decodes only AVIF.
  const format = metadata.format === 'heif' ? 'avif' : metadata.format;
  const [thumbnail, tidied] = await Promise.all([
    fitted(file, THUMBNAIL_SIDE).webp({ quality: QUALITY, effort: 1 }).toBuffer(),
    tidy && needsTidying(metadata)
      ? fitted(file, PICTURE_SIDE, true)
          .toFormat(format, format === 'jpeg' ? { quality: QUALITY } : {})
          .toBuffer()
      : undefined,
  ]);
  return { format, thumbnail, tidied };
}

/**
 * Gives a raster image's media type, and writes its thumbnail; gives null for anything else.
 * With `tidy`, the image itself is left upright, within 2000 px and without metadata.
 */
export async function prepareImage(
  file: string,
  thumbnailFile: string,
  tidy: boolean,
): Promise<string | null> {
  const image = await decode(file, tidy).catch(() => undefined);
  if (!image) return null;
  await writeFile(thumbnailFile, image.thumbnail, { flush: true });
  if (image.tidied) await writeFile(file, image.tidied, { flush: true });
  return `image/${image.format}`;
}

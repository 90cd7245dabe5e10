import { toFormData, type AxiosInstance } from 'axios';
import { PageSizes, PDFDocument } from 'pdf-lib';
import sharp from 'sharp';
import type { WeddingFiles } from './samplePlans';

const LAWN = { width: 1750, height: 1000 };
const TABLES = ['Bramley', 'Cox', 'Discovery', 'Egremont', 'Pippin', 'Worcester'];

/** The colour at a point of the lawn, which is 175 wide and 100 high. */
function lawnColorAt(x: number, y: number): string {
  if (y > 78 + 9 * Math.cos((x + 42) / 31)) return '6f8a68';
  if (y > 59 + 12 * Math.cos((x + 47) / 27)) return 'a9b890';
  return Math.hypot(x - 129, y - 38) < 14.5 ? 'fff3df' : 'f6d9bd';
}

/** Pixel by pixel, since the server's process reads no SVG. */
function drawLawn(): Promise<Uint8Array> {
  const { width, height } = LAWN;
  const unit = height / 100;
  const pixels = Array.from({ length: width * height }, (_, at) =>
    lawnColorAt((at % width) / unit, Math.floor(at / width) / unit),
  );
  return sharp(Buffer.from(pixels.join(''), 'hex'), { raw: { ...LAWN, channels: 3 } })
    .blur(0.8)
    .jpeg({ quality: 80 })
    .toBuffer();
}

async function drawTablePlan(): Promise<Uint8Array> {
  const document = await PDFDocument.create();
  const page = document.addPage(PageSizes.A4);
  page.drawText('Table plan', { x: 72, y: 750, size: 28 });
  TABLES.forEach((name, position) => {
    const [x, y] = [180 + (position % 2) * 235, 600 - Math.floor(position / 2) * 200];
    page.drawCircle({ x, y, size: 70, opacity: 0.08 });
    page.drawText(name, { x: x - name.length * 3.5, y: y - 5, size: 14 });
  });
  return document.save();
}

export async function uploadWeddingFiles(
  api: AxiosInstance,
  projectId: string,
): Promise<WeddingFiles> {
  async function upload(data: Uint8Array, fields = {}): Promise<{ path: string; bytes: number }> {
    const form = new FormData();
    toFormData({ projectId, ...fields, file: new Blob([new Uint8Array(data)]) }, form);
    return (await api.post<{ path: string; bytes: number }>('/files', form)).data;
  }
  const { path } = await upload(await drawLawn(), { picture: true });
  const plan = await upload(await drawTablePlan());
  return {
    image: { path, name: 'South lawn.jpg', aspectRatio: LAWN.width / LAWN.height },
    file: { ...plan, name: 'Table plan.pdf', mimeType: 'application/pdf' },
  };
}

import { toFormData, type AxiosInstance } from 'axios';
import { PageSizes, PDFDocument } from 'pdf-lib';
import sharp from 'sharp';
import type { orchardWedding } from './samplePlans';

const LAWN = { width: 1750, height: 1000 };
const TABLES = ['Bramley', 'Cox', 'Discovery', 'Egremont', 'Pippin', 'Worcester'];

function drawLawn(): Promise<Uint8Array> {
  const svg = `
    <svg xmlns="http://www.w3.org/2000/svg" width="${LAWN.width}" height="${LAWN.height}" viewBox="0 0 175 100">
      <rect width="175" height="100" fill="#f6d9bd"/>
      <circle cx="129" cy="38" r="14.5" fill="#fff3df"/>
      <path d="M0 63C22 43 48 42 72 56S136 82 175 55V100H0Z" fill="#a9b890"/>
      <path d="M0 83C32 66 70 65 104 76S162 93 175 80V100H0Z" fill="#6f8a68"/>
    </svg>`;
  return sharp(Buffer.from(svg.trim())).jpeg({ quality: 80 }).toBuffer();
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
): Promise<Parameters<typeof orchardWedding>[0]> {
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

import type { Readable } from 'node:stream';
import { CAPS, idSchema, newId, parseOrRefuse, Refusal, textField } from '@corkloom/core';
import busboy from 'busboy';
import type { Request } from 'express';
import { z } from 'zod';
import { fileOwnerSchema } from './fileOwners.service';
import type { FileOwner } from './naming';

/** Room for a form's fields and boundaries, beside its file. */
const FORM_BYTES = 64 * 1024;
const NAME_LENGTH = 255;

const optionsSchema = z.object({
  id: idSchema.default(newId),
  picture: z.stringbool().default(false),
});
const nameSchema = textField(NAME_LENGTH);

export interface Upload {
  owner: FileOwner;
  path: string;
  name: string;
  isPicture: boolean;
  /** What the request's length says that the file has at least. */
  leastBytes: number;
  content: AsyncIterable<Buffer>;
}

interface FilePart {
  fields: Record<string, string>;
  stream: Readable;
  filename?: string;
}

function malformed({ message }: Error): Refusal {
  return new Refusal(
    'invalid',
    `Send multipart/form-data with "projectId" or "clientId", and then "file". ${message}.`,
  );
}

function requireWithinCap(bytes: number): void {
  if (bytes <= CAPS.fileBytes) return;
  throw new Refusal('too_large', `A file can have at most ${CAPS.fileBytes / 1024 / 1024} MB.`, {
    details: { most: CAPS.fileBytes },
  });
}

function reachFile(request: Request): Promise<FilePart> {
  return new Promise((resolve, reject) => {
    if (request.destroyed) throw new Error('The request was cut off');
    const fields: FilePart['fields'] = {};
    const form = busboy({
      headers: request.headers,
      defParamCharset: 'utf8',
      limits: { files: 1, fields: 16, fieldSize: 1024 },
    })
      .on('field', (name, value) => (fields[name] = value))
      .on('file', (_name, stream, { filename }) => {
        resolve({ fields: { ...fields }, stream: stream.on('error', reject), filename });
      })
      .on('error', reject)
      .on('close', () => reject(new Error('There is no file')));
    request.on('error', error => form.destroy(error)).pipe(form);
  });
}

async function* checkedContent(stream: Readable): AsyncGenerator<Buffer> {
  let bytes = 0;
  try {
    for await (const chunk of stream as AsyncIterable<Buffer>) {
      requireWithinCap((bytes += chunk.length));
      yield chunk;
    }
  } catch (error) {
    throw error instanceof Refusal ? error : malformed(error as Error);
  }
  if (bytes === 0) throw new Refusal('empty_file', 'The file is empty.');
}

/** Reads a form as far as the start of its file, so that access is checked before any is stored. */
export async function readUpload(request: Request): Promise<Upload> {
  const leastBytes = Math.max(0, Number(request.headers['content-length'] ?? 0) - FORM_BYTES);
  requireWithinCap(leastBytes);
  const { fields, stream, filename } = await reachFile(request).catch((error: Error) => {
    throw malformed(error);
  });
  const { id, picture } = parseOrRefuse(optionsSchema, fields);
  const owner = fileOwnerSchema.safeParse(fields).data;
  if (!owner)
    throw malformed(new Error('The id of one project or one client must come before the file'));
  return {
    owner,
    path: id,
    name: nameSchema.parse(filename?.slice(-NAME_LENGTH) || 'file'),
    isPicture: picture,
    leastBytes,
    content: checkedContent(stream),
  };
}

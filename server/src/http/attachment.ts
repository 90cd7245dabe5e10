import type { Response } from 'express';

/** Express's own `attachment` sends a name like "résumé" as Latin-1 bytes, which phones misread. */
export function asAttachment(response: Response, name: string): Response {
  const plain = name.replace(/[^\w .()-]/g, '_');
  const encoded = encodeURIComponent(name.replace(/[/\\]/g, '-')).replace(
    /['()*]/g,
    sign => `%${sign.charCodeAt(0).toString(16)}`,
  );
  return response.set(
    'Content-Disposition',
    `attachment; filename="${plain}"; filename*=UTF-8''${encoded}`,
  );
}

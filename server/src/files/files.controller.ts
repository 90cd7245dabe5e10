import { Refusal } from '@corkloom/core';
import { Controller, Get, Param, Post, Query, Req, Res } from '@nestjs/common';
import type { Request, Response } from 'express';
import { z } from 'zod';
import { CurrentCaller, type Caller } from '../auth/caller';
import { asAttachment } from '../http/attachment';
import { asId, parsedBy } from '../http/parse.pipe';
import { BLOB_SIZES, type BlobSize } from './blobStore.service';
import type { StoredFile } from './fileLedger';
import { FilesService } from './files.service';
import { readUpload } from './uploadForm';

const sizeQuery = z.object({ size: z.enum(BLOB_SIZES).default('original') });

@Controller('files')
export class FilesController {
  constructor(private readonly files: FilesService) {}

  @Post()
  async upload(@CurrentCaller() caller: Caller, @Req() request: Request): Promise<StoredFile> {
    try {
      return await this.files.accept(caller.userId, await readUpload(request));
    } finally {
      // Phones and browsers read no answer until they have sent everything.
      request.unpipe().resume();
    }
  }

  @Get(':path')
  async download(
    @CurrentCaller() caller: Caller,
    @Param('path', asId) path: string,
    @Query(parsedBy(sizeQuery)) { size }: { size: BlobSize },
    @Res() response: Response,
  ): Promise<void> {
    const { folder, name, imageType } = await this.files.find(caller.userId, path);
    if (imageType) response.type(size === 'thumbnail' ? 'image/webp' : imageType);
    else if (size === 'original') asAttachment(response, name).type('application/octet-stream');
    else throw new Refusal('not_found', 'Only a picture has a thumbnail.');
    // Left uncompressed, a download keeps the length that its progress is shown by.
    response.append('Cache-Control', 'no-transform').sendFile(size, { root: folder });
  }
}

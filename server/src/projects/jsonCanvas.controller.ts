import { isUtf8 } from 'node:buffer';
import {
  Edit,
  EMPTY_TABLES,
  placeImport,
  readJsonCanvas,
  Refusal,
  Scene,
  withChanges,
  writeJsonCanvas,
  type CanvasImport,
  type ChangePage,
  type Clip,
  type Project,
  type SkippedEdge,
} from '@corkloom/core';
import { Body, Controller, Get, Param, Post, Res } from '@nestjs/common';
import type { Response } from 'express';
import { ProjectAccess } from '../access/projectAccess.service';
import { CurrentCaller, type Caller } from '../auth/caller';
import { asAttachment } from '../http/attachment';
import { asId } from '../http/parse.pipe';
import { WritePath } from '../writes/writePath.service';
import { CurrentWriter, type Writer } from '../writes/writer';
import { ChangeFeed } from './changeFeed.service';

type ImportReport = Record<keyof Clip, number> & { skippedEdges: SkippedEdge[] };

const UNLIMITED = { allowed: Infinity, used: 0 };

function requireCanvas({ kind }: Project): void {
  if (kind !== 'canvas') throw new Refusal('invalid', `This project is a ${kind}, not a canvas.`);
}

function textOf(file: Buffer): string {
  if (isUtf8(file)) return file.toString();
  const reason = 'The file is not in UTF-8. Save it in that encoding.';
  throw new Refusal('invalid_canvas', reason, { details: { problem: 'notJson', reason } });
}

function reportOf({ clip, skippedEdges }: CanvasImport): ImportReport {
  const counts = Object.entries(clip).map(([name, records]) => [name, Object.keys(records).length]);
  return { ...Object.fromEntries(counts), skippedEdges } as ImportReport;
}

@Controller('projects/:id/jsoncanvas')
export class JsonCanvasController {
  constructor(
    private readonly access: ProjectAccess,
    private readonly writes: WritePath,
    private readonly feed: ChangeFeed,
  ) {}

  @Post()
  async import(
    @CurrentWriter() writer: Writer,
    @Param('id', asId) id: string,
    @Body() file?: Buffer,
  ): Promise<ImportReport> {
    const text = file ? textOf(file) : '';
    let imported: CanvasImport | undefined;
    await this.writes.planned(writer, id, (project, tables) => {
      requireCanvas(project);
      imported = readJsonCanvas(text, {
        allowed: project.elementLimit,
        used: project.elementCount,
      });
      const edit = new Edit(new Scene(tables));
      placeImport(edit, imported.clip);
      return edit.operations();
    });
    // A request that comes again is not planned again: it had room the first time.
    return reportOf(imported ?? readJsonCanvas(text, UNLIMITED));
  }

  @Get()
  async export(
    @CurrentCaller() { userId }: Caller,
    @Param('id', asId) id: string,
    @Res() response: Response,
  ): Promise<void> {
    const project = await this.access.require(userId, id);
    requireCanvas(project);
    const { changes } = JSON.parse(await this.feed.read(userId, id, 0)) as ChangePage;
    const file = writeJsonCanvas(withChanges(EMPTY_TABLES, changes));
    asAttachment(response, `${project.name}.canvas`).type('json').send(file);
  }
}

import { Module } from '@nestjs/common';
import { AccessModule } from '../access/access.module';
import { BlobStore } from './blobStore.service';
import { FileOwners } from './fileOwners.service';
import { FilesController } from './files.controller';
import { FilesService } from './files.service';

@Module({
  imports: [AccessModule],
  controllers: [FilesController],
  providers: [BlobStore, FileOwners, FilesService],
  exports: [BlobStore, FileOwners, FilesService],
})
export class FilesModule {}

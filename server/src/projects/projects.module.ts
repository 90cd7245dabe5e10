import { Module } from '@nestjs/common';
import { AccessModule } from '../access/access.module';
import { WritesModule } from '../writes/writes.module';
import { ChangeFeed } from './changeFeed.service';
import { GapsController } from './gaps.controller';
import { JsonCanvasController } from './jsonCanvas.controller';
import { ProjectsController } from './projects.controller';
import { ProjectStarter } from './projectStarter.service';

@Module({
  imports: [AccessModule, WritesModule],
  controllers: [ProjectsController, JsonCanvasController, GapsController],
  providers: [ChangeFeed, ProjectStarter],
})
export class ProjectsModule {}

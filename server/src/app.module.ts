import { Module, type DynamicModule } from '@nestjs/common';
import { AccountModule } from './account/account.module';
import { AuthModule } from './auth/auth.module';
import { DATABASE, type Database } from './database/database';
import { DatabaseUpkeep } from './database/upkeep.service';
import { FilesModule } from './files/files.module';
import { ConfigController } from './http/config.controller';
import { HealthController } from './http/health.controller';
import { MembersModule } from './members/members.module';
import { ServerOptions } from './options';
import { ProjectsModule } from './projects/projects.module';
import { RecordsModule } from './records/records.module';

@Module({
  imports: [AuthModule, AccountModule, FilesModule, MembersModule, ProjectsModule, RecordsModule],
  controllers: [ConfigController, HealthController],
  providers: [DatabaseUpkeep],
})
export class AppModule {
  static using(options: ServerOptions, database: Database): DynamicModule {
    return {
      module: AppModule,
      global: true,
      providers: [
        { provide: ServerOptions, useValue: options },
        { provide: DATABASE, useValue: database },
      ],
      exports: [ServerOptions, DATABASE],
    };
  }
}

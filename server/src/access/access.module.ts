import { Module } from '@nestjs/common';
import { ProjectAccess } from './projectAccess.service';

@Module({ providers: [ProjectAccess], exports: [ProjectAccess] })
export class AccessModule {}

import type { ServerConfig } from '@corkloom/core';
import { Controller, Get } from '@nestjs/common';
import { Public } from '../auth/caller';
import { ServerOptions } from '../options';

@Controller('config')
export class ConfigController {
  constructor(private readonly options: ServerOptions) {}

  @Public()
  @Get()
  describe(): ServerConfig {
    const { mapsKey = null, contactEmail = null, providers = [] } = this.options;
    return { mapsKey, contactEmail, providers: providers.map(({ id, name }) => ({ id, name })) };
  }
}

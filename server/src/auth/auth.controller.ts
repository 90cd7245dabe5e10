import {
  attemptRequestSchema,
  codeRequestSchema,
  parseOrRefuse,
  providerSignInSchema,
  refreshSchema,
  resetSchema,
  signInSchema,
  signUpSchema,
  type AttemptRequest,
  type CodeRequest,
  type ProviderAttempt,
  type ResetRequest,
  type SignedIn,
  type SignUpRequest,
} from '@corkloom/core';
import { Body, Controller, Delete, HttpCode, Ip, Post } from '@nestjs/common';
import { parsedBy } from '../http/parse.pipe';
import { AuthService } from './auth.service';
import { CurrentCaller, Public, type Caller } from './caller';
import { CodesService } from './codes.service';
import { AttemptsService } from './providers/attempts.service';
import { RateLimitsService } from './rateLimits.service';

@Controller('auth')
export class AuthController {
  constructor(
    private readonly auth: AuthService,
    private readonly codes: CodesService,
    private readonly attempts: AttemptsService,
    private readonly rateLimits: RateLimitsService,
  ) {}

  @Public()
  @Post('code')
  @HttpCode(204)
  async sendCode(
    @Body(parsedBy(codeRequestSchema)) request: CodeRequest,
    @Ip() address: string,
  ): Promise<void> {
    await this.rateLimits.spend('attemptsByAddress', address);
    await this.codes.send(request);
  }

  @Public()
  @Post('signup')
  async signUp(
    @Body(parsedBy(signUpSchema)) request: SignUpRequest,
    @Ip() address: string,
  ): Promise<SignedIn> {
    await this.rateLimits.spend('attemptsByAddress', address);
    return this.auth.signUp(request);
  }

  @Public()
  @Post('signin')
  @HttpCode(200)
  async signIn(@Body() body: object | undefined, @Ip() address: string): Promise<SignedIn> {
    await this.rateLimits.spend('attemptsByAddress', address);
    if (body && 'providerToken' in body)
      return this.auth.signInByProvider(parseOrRefuse(providerSignInSchema, body));
    const request = parseOrRefuse(signInSchema, body);
    await this.rateLimits.spend('signInsByEmailAndAddress', `${request.email} ${address}`);
    await this.rateLimits.spend('signInsByEmail', request.email);
    return this.forgiven(await this.auth.signIn(request), address);
  }

  @Public()
  @Post('attempts')
  async beginAttempt(
    @Body(parsedBy(attemptRequestSchema)) request: AttemptRequest,
    @Ip() address: string,
  ): Promise<ProviderAttempt> {
    await this.rateLimits.spend('attemptsByAddress', address);
    return this.attempts.begin(request);
  }

  @Public()
  @Post('refresh')
  @HttpCode(200)
  refresh(@Body(parsedBy(refreshSchema)) request: { refreshToken: string }): Promise<SignedIn> {
    return this.auth.refresh(request.refreshToken);
  }

  @Public()
  @Post('reset')
  @HttpCode(200)
  async resetPassword(
    @Body(parsedBy(resetSchema)) request: ResetRequest,
    @Ip() address: string,
  ): Promise<SignedIn> {
    await this.rateLimits.spend('attemptsByAddress', address);
    return this.forgiven(await this.auth.resetPassword(request), address);
  }

  @Delete('session')
  @HttpCode(204)
  signOut(@CurrentCaller() caller: Caller): Promise<void> {
    return this.auth.signOut(caller.sessionId);
  }

  /** Someone who has proved who they are starts again with no failed attempts. */
  private async forgiven(signedIn: SignedIn, address: string): Promise<SignedIn> {
    await this.rateLimits.forgive('signInsByEmailAndAddress', `${signedIn.user.email} ${address}`);
    await this.rateLimits.forgive('signInsByEmail', signedIn.user.email);
    return signedIn;
  }
}

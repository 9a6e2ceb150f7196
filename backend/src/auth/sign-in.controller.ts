import {
  AccountName,
  CodeProof,
  LinkProof,
  PasskeyProof,
  SetupInput,
} from '@contact-center/contract/auth';
import type { SetupState } from '@contact-center/contract/auth';
import { Body, Controller, Get, HttpCode, Post, Req } from '@nestjs/common';
import type { Request } from 'express';
import { Public } from '../platform/access/decorators';
import { RateLimit } from '../platform/http/rate-limit';
import { EmailCodes } from './email-codes.service';
import { Passkeys } from './passkeys.service';
import { SignIn } from './sign-in.service';

const deviceOf = (request: Request) => ({
  userAgent: request.get('user-agent'),
  address: request.ip,
});

@Controller()
@Public()
@RateLimit(120)
export class SignInController {
  constructor(
    private readonly signIn: SignIn,
    private readonly codes: EmailCodes,
    private readonly passkeys: Passkeys,
  ) {}

  @Get('setup')
  async setupState(): Promise<SetupState> {
    return { needed: await this.signIn.needsSetup() };
  }

  @Post('setup')
  setUp(@Body() input: SetupInput, @Req() request: Request) {
    return this.signIn.bySetup(input, deviceOf(request));
  }

  @Post('auth/code')
  @HttpCode(204)
  sendCode(@Body() name: AccountName) {
    return this.codes.send(name);
  }

  @Post('auth/code/verify')
  byCode(@Body() proof: CodeProof, @Req() request: Request) {
    return this.signIn.byCode(proof, deviceOf(request));
  }

  @Post('auth/link')
  byLink(@Body() { linkToken }: LinkProof, @Req() request: Request) {
    return this.signIn.byLink(linkToken, deviceOf(request));
  }

  @Post('auth/passkey/options')
  passkeyChallenge() {
    return this.passkeys.challengeToSignIn();
  }

  @Post('auth/passkey/verify')
  byPasskey(@Body() proof: PasskeyProof, @Req() request: Request) {
    return this.signIn.byPasskey(proof, deviceOf(request));
  }
}

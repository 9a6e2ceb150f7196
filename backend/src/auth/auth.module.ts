import { Module } from '@nestjs/common';
import { APP_GUARD } from '@nestjs/core';
import { OrganizationModule } from '../organization/organization.module';
import { provideSettings } from '../platform/config/settings';
import { AppAssociationController } from './app-association.controller';
import { AuthGuard } from './auth.guard';
import { EmailCodes } from './email-codes.service';
import { EmployeeSockets } from './employee-sockets.gateway';
import { MeController } from './me.controller';
import { OneTimeTokens } from './one-time-tokens.service';
import { Passkeys } from './passkeys.service';
import { PhoneAppSettings } from './phone-app.settings';
import { Sessions } from './sessions.service';
import { SignInController } from './sign-in.controller';
import { SignIn } from './sign-in.service';

const services = [Sessions, SignIn, EmailCodes, Passkeys, OneTimeTokens, EmployeeSockets];

@Module({
  imports: [OrganizationModule],
  controllers: [SignInController, MeController, AppAssociationController],
  providers: [
    ...services,
    provideSettings(PhoneAppSettings),
    { provide: APP_GUARD, useClass: AuthGuard },
  ],
  exports: services,
})
export class AuthModule {}

import { Module } from '@nestjs/common';
import { Identities } from './identities.service';

@Module({ providers: [Identities], exports: [Identities] })
export class CustomersModule {}

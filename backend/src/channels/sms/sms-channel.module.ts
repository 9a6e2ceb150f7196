import { Module } from '@nestjs/common';
import { ChannelsModule } from '../channels.module';
import { SmsAdapter } from './sms.adapter';

@Module({ imports: [ChannelsModule], providers: [SmsAdapter], exports: [SmsAdapter] })
export class SmsChannelModule {}

import type { Timestamp } from './api';
import { CHANNEL_TYPES, type ChannelType } from './channel-types';
import { Flag, Nullable, OneOf, Optional, Text, Uuid } from './fields';

export interface Channel {
  id: string;
  orgId: string;
  type: ChannelType;
  name: string;
  enabled: boolean;
  botEnabled: boolean;
  departmentId: string | null;
  /** The type's settings, without its secrets. */
  settings: Record<string, unknown>;
  createdAt: Timestamp;
}

class ChannelOptions {
  @Optional() @Flag() enabled?: boolean;
  @Optional() @Flag() botEnabled?: boolean;
  @Nullable() @Uuid() departmentId?: string | null;
}

/** The type's own settings travel beside these fields. */
export class NewChannel extends ChannelOptions {
  @OneOf(CHANNEL_TYPES) type!: ChannelType;
  @Text({ max: 80 }) name!: string;
}

export class ChannelChanges extends ChannelOptions {
  @Optional() @Text({ max: 80 }) name?: string;
}

import type { Timestamp } from './api';
import { BusinessHours } from './calendars';
import { Flag, Nested, Nullable, Numeric, Optional, Text, Uuid } from './fields';
import type {} from './socket';

const WEEK_IN_MINUTES = 7 * 24 * 60;
const Minutes = () => Numeric({ min: 1, max: WEEK_IN_MINUTES });

/** Of the limits that may be null, null means never. */
export class RoutingRules {
  @Flag() autoAssign!: boolean;
  /** Automatic assignment stops at this many active conversations for one agent. */
  @Numeric({ min: 1, max: 100 }) capacity!: number;
  /** An agent unseen for this long gets nothing, and loses the customers who wait for them. */
  @Numeric({ min: 2, max: WEEK_IN_MINUTES }) goneMinutes!: number;
  /** A customer whom their agent leaves unanswered for this long returns to the queue. */
  @Nullable() @Minutes() silentMinutes?: number | null;
  @Nullable() @Minutes() longWaitMinutes?: number | null;
  @Nullable() @Minutes() botIdleMinutes?: number | null;
  @Flag() tellPosition!: boolean;
  @Flag() askRating!: boolean;
  @Flag() awayReply!: boolean;
  /** Replaces the standard out-of-hours reply; `{opens}` stands for the next opening. */
  @Nullable() @Text({ max: 1000 }) awayText?: string | null;
}

export const DEFAULT_ROUTING_RULES: RoutingRules = {
  autoAssign: false,
  capacity: 5,
  goneMinutes: 5,
  silentMinutes: 15,
  longWaitMinutes: 5,
  botIdleMinutes: 30,
  tellPosition: true,
  askRating: true,
  awayReply: true,
  awayText: null,
};

export class OpeningHours {
  /** Null is always open. */
  @Nullable() @Nested(BusinessHours) schedule?: BusinessHours | null;
}

/** What is left out stays; null goes back to following the level above. */
export class RoutingChanges {
  /** Null or left out for the organisation's own settings. */
  @Nullable() @Uuid() departmentId?: string | null;
  @Nullable() @Nested(RoutingRules) rules?: RoutingRules | null;
  @Nullable() @Nested(OpeningHours) hours?: OpeningHours | null;
}

export class RoutingQuery {
  @Optional() @Uuid() departmentId?: string;
}

/** The settings in force for a department, or for the organisation. */
export interface RoutingSettings {
  departmentId: string | null;
  rules: RoutingRules;
  schedule: BusinessHours | null;
  /** False where it follows the level above. */
  ownRules: boolean;
  ownHours: boolean;
  /** The next opening, while closed. */
  closedUntil: Timestamp | null;
}

export interface Rating {
  conversationId: string;
  /** 1 to 5. */
  score: number;
  comment: string | null;
  ratedAt: Timestamp;
}

declare module './socket' {
  interface ServerEvents {
    'conversation.rated': Rating;
  }
}

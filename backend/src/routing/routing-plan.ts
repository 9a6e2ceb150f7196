import { DEFAULT_ROUTING_RULES, type RoutingRules } from '@contact-center/contract/routing';
import { BusinessCalendar } from './calendar/business-calendar';
import type { routingSettings } from './routing.tables';

type Level = Omit<typeof routingSettings.$inferSelect, 'orgId'>;

export interface Routing {
  rules: RoutingRules;
  calendar: BusinessCalendar;
  ownRules: boolean;
  ownHours: boolean;
}

/** One department's conversations, or those of none, with the settings that hold for them. */
export interface Desk extends Routing {
  orgId: string;
  departmentId: string | null;
}

const DEFAULTS = { rules: DEFAULT_ROUTING_RULES, calendar: new BusinessCalendar(null) };

/** One organisation's settings. A department follows its parent, and the top ones the organisation. */
export class RoutingPlan {
  private readonly resolved = new Map<string | null, Routing>();
  readonly assignsAnywhere: boolean;

  constructor(
    private readonly levels: Level[],
    private readonly parents: Map<string, string | null>,
  ) {
    this.assignsAnywhere = levels.some(({ rules }) => rules?.autoAssign);
  }

  /** Null, for no department, comes first. */
  get departmentIds(): (string | null)[] {
    return [null, ...this.parents.keys()];
  }

  has(departmentId: string | null): boolean {
    return departmentId === null || this.parents.has(departmentId);
  }

  of(departmentId: string | null): Routing {
    const routing = this.resolved.get(departmentId) ?? this.resolve(departmentId);
    this.resolved.set(departmentId, routing);
    return routing;
  }

  private resolve(departmentId: string | null): Routing {
    const above = departmentId ? this.of(this.parents.get(departmentId) ?? null) : DEFAULTS;
    const { rules, hours } = this.levels.find((level) => level.departmentId === departmentId) ?? {};
    return {
      rules: rules ?? above.rules,
      calendar: hours ? new BusinessCalendar(hours.schedule ?? null) : above.calendar,
      ownRules: Boolean(rules),
      ownHours: Boolean(hours),
    };
  }
}

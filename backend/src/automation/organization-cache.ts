import { LRUCache } from 'lru-cache';
import { MINUTE } from '../platform/clock';
import type { Db, Tx } from '../platform/database/database';
import { Resync, Topic, type ClusterBus } from '../platform/events/cluster-bus';

/** Keeps what every write must consult, so that consulting it costs no query. */
export class OrganizationCache<Value extends object> {
  private readonly values = new LRUCache<string, Value>({ max: 1000, ttl: MINUTE });
  private readonly changed: Topic<string>;
  private changes = 0;

  constructor(
    name: string,
    private readonly bus: ClusterBus,
    private readonly load: (db: Db, orgId: string) => Promise<Value>,
  ) {
    this.changed = new Topic(name);
    for (const topic of [this.changed, Resync]) {
      bus.on<unknown>(topic).subscribe(() => {
        this.changes += 1;
        this.values.clear();
      });
    }
  }

  async get(db: Db, orgId: string): Promise<Value> {
    const kept = this.values.get(orgId);
    if (kept) return kept;
    const changesBefore = this.changes;
    const value = await this.load(db, orgId);
    if (this.changes === changesBefore) this.values.set(orgId, value);
    return value;
  }

  /** On every server, once the transaction commits. */
  drop(tx: Tx, orgId: string): void {
    tx.afterCommit(() => this.bus.publish(this.changed, orgId));
  }
}

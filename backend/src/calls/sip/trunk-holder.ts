import { Injectable, Logger, type OnModuleInit } from '@nestjs/common';
import { merge } from 'rxjs';
import { readPhone } from '../../customers/phone-numbers';
import { OrganizationsService } from '../../organization/organizations.service';
import { Settings } from '../../platform/config/settings';
import { Database } from '../../platform/database/database';
import { describeError } from '../../platform/errors';
import { ClusterBus, Resync } from '../../platform/events/cluster-bus';
import { Leases } from '../../platform/jobs/leases';
import { TrunkCommands } from '../call-store';
import { LinesChanged, LinesService } from '../lines.service';
import { Switchboard } from '../switchboard';
import type { SipTrunk, TrunkHost } from './sip-trunk';
import { holdMusicFile, TelephonySettings } from './telephony.settings';

/** Runs the SIP trunk in one server process, and only once some line has a trunk. */
@Injectable()
export class TrunkHolder implements OnModuleInit {
  private readonly logger = new Logger(TrunkHolder.name);
  private isHolder = false;
  private trunk?: SipTrunk;

  constructor(
    private readonly database: Database,
    private readonly organizations: OrganizationsService,
    private readonly lines: LinesService,
    private readonly switchboard: Switchboard,
    private readonly leases: Leases,
    private readonly bus: ClusterBus,
    private readonly settings: Settings,
    private readonly telephony: TelephonySettings,
  ) {}

  onModuleInit(): void {
    if (this.telephony.TELEPHONY === 'off') return;
    this.leases.seek('trunk', { start: () => this.takeOver(), stop: () => this.letGo() });
    this.bus.on(TrunkCommands).subscribe((command) => this.trunk?.perform(command));
    merge(this.bus.on(LinesChanged), this.bus.on(Resync)).subscribe(() => {
      this.open().catch((error: unknown) => this.logger.error(describeError(error)));
    });
  }

  private async takeOver(): Promise<void> {
    this.isHolder = true;
    await this.switchboard.endRealCalls();
    await this.open();
  }

  private async letGo(): Promise<void> {
    const { trunk } = this;
    this.isHolder = false;
    this.trunk = undefined;
    await trunk?.close();
  }

  private async open(): Promise<void> {
    if (!this.isHolder || this.trunk || (await this.lines.withTrunks()).length === 0) return;
    const { SipTrunk } = await import('./sip-trunk.js');
    if (!this.isHolder) return;
    this.trunk ??= new SipTrunk({
      port: this.telephony.TELEPHONY_PORT,
      musicFile: holdMusicFile(this.settings.DATA_DIR),
      reports: this.switchboard,
      incoming: (call) => this.incoming(call),
      line: async (id) => {
        const line = (await this.lines.withTrunks()).find((line) => line.id === id);
        const trunk = line && this.lines.trunkOf(line);
        return trunk && { id, number: line.number, trunk };
      },
    });
  }

  private async incoming({
    dialled,
    caller,
    ...call
  }: Parameters<TrunkHost['incoming']>[0]): Promise<boolean> {
    for (const line of await this.lines.withTrunks()) {
      const { country } = await this.organizations.get(this.database.db, line.orgId);
      if (readPhone(dialled, country) !== line.number) continue;
      await this.switchboard.incoming(line, readPhone(caller, country) ?? '', call);
      return true;
    }
    return false;
  }
}

import { fillTemplate, type MessageTemplate } from '@contact-center/contract/channel-setup';
import type { TemplateChoice } from '@contact-center/contract/channels';
import { Injectable } from '@nestjs/common';
import { LRUCache } from 'lru-cache';
import type { MessageContent } from '../../conversations/inbound';
import { MINUTE } from '../../platform/clock';
import { conflict, invalidField } from '../../platform/errors';
import { ChannelDirectory } from '../channel-directory';
import { ChannelHealth } from '../channel-health';
import { ChannelRegistry } from '../channel-registry';
import type { ChannelRow } from '../channels.tables';

/** The texts that a provider has approved for writing outside its reply window. */
@Injectable()
export class Templates {
  private readonly cache = new LRUCache<string, MessageTemplate[]>({ max: 500, ttl: MINUTE });

  constructor(
    private readonly directory: ChannelDirectory,
    private readonly registry: ChannelRegistry,
    private readonly health: ChannelHealth,
  ) {}

  areUsedBy(channel: ChannelRow): boolean {
    return !channel.simulated && this.registry.of(channel)?.listTemplates !== undefined;
  }

  async list(channel: ChannelRow): Promise<MessageTemplate[]> {
    if (!this.areUsedBy(channel)) return [];
    const key = `${channel.id} ${channel.secrets}`;
    const cached = this.cache.get(key);
    if (cached) return cached;
    try {
      const context = this.directory.contextOf(channel);
      const templates = (await this.registry.of(channel)?.listTemplates?.(context)) ?? [];
      this.cache.set(key, templates);
      return templates;
    } catch (thrown) {
      throw conflict('provider_error', (await this.health.failed(channel, thrown)).message);
    }
  }

  async fill(channel: ChannelRow, choice: TemplateChoice): Promise<MessageContent> {
    const { name, language, values } = choice;
    const template = (await this.list(channel)).find(
      (one) => one.name === name && one.language === language,
    );
    if (!template)
      throw invalidField('template', 'unknown_template', 'Choose an approved template');
    if (values.length !== template.valueCount) {
      const message = `This template takes ${template.valueCount} values`;
      throw invalidField('template.values', 'template_values', message);
    }
    const body = fillTemplate(template.text, values);
    return { body, extras: { template: { name, language, values } } };
  }
}

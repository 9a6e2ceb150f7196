import type { ChannelTypeGuide, SettingGuide } from '@contact-center/contract/channel-setup';
import { fieldSchemas, type FieldSchema } from '@contact-center/contract/field-schema';
import { randomBytes } from 'node:crypto';
import { invalidField } from '../platform/errors';
import { checkInput } from '../platform/http/input.pipe';
import type { ChannelAdapter } from './adapter/adapter';

export type SettingValues = Record<string, unknown>;

const fieldsOf = ({ setup }: ChannelAdapter) =>
  Object.entries(setup.fields as Record<string, SettingGuide>);

const generatedOf = ({ setup }: ChannelAdapter) =>
  Object.entries((setup.generated ?? {}) as Record<string, Partial<SettingGuide>>);

const enteredSecrets = (adapter: ChannelAdapter) =>
  fieldsOf(adapter).flatMap(([name, { secret }]) => (secret ? [name] : []));

export const savedSecrets = (adapter: ChannelAdapter, values: SettingValues) =>
  enteredSecrets(adapter).filter((name) => values[name]);

function schemasOf(prototype: object | null): Record<string, FieldSchema> {
  if (!prototype) return {};
  const inherited = schemasOf(Object.getPrototypeOf(prototype) as object | null);
  return { ...inherited, ...fieldSchemas.get(prototype) };
}

/** The members of a request's body that are this type's settings. */
export function settingsIn(adapter: ChannelAdapter, body: SettingValues): SettingValues {
  const schemas = schemasOf(adapter.setup.input.prototype as object);
  return Object.fromEntries(Object.entries(body).filter(([name]) => Object.hasOwn(schemas, name)));
}

/** Fresh values for the generated secrets that `present` lacks. */
export function generateSecrets(adapter: ChannelAdapter, present: SettingValues) {
  const missing = generatedOf(adapter).filter(([name]) => present[name] === undefined);
  // 32 letters and digits suit every provider.
  const values = missing.map(([name]) => [name, randomBytes(16).toString('hex')] as const);
  const shown = values.filter((_, index) => missing[index]?.[1].label);
  return { values: Object.fromEntries(values), shown: Object.fromEntries(shown) };
}

/** Checks the settings as a whole, and parts the secret ones from the rest. */
export function checkSettings(adapter: ChannelAdapter, values: SettingValues) {
  const secretNames = [...enteredSecrets(adapter), ...generatedOf(adapter).map(([name]) => name)];
  const checked = Object.entries(checkInput(adapter.setup.input, values));
  return {
    open: Object.fromEntries(checked.filter(([name]) => !secretNames.includes(name))),
    secret: Object.fromEntries(checked.filter(([name]) => secretNames.includes(name))),
  };
}

/** Lays a change over the stored settings. `null` clears one; a secret that no longer applies goes too. */
export function changeSettings(
  adapter: ChannelAdapter,
  stored: SettingValues,
  given: SettingValues,
): SettingValues {
  const values = { ...stored, ...given };
  const unused = fieldsOf(adapter).flatMap(([name, { secret, when }]) =>
    secret && when && (values[when.setting] ?? when.is) !== when.is ? [name] : [],
  );
  const changed = Object.fromEntries(
    Object.entries(values).filter(([name, value]) => value !== null && !unused.includes(name)),
  );
  // A stored password must not follow a changed address, or an admin could have it sent to them.
  const moves = Object.entries(given).some(
    ([name, value]) => /(host|url)$/i.test(name) && value && value !== stored[name],
  );
  const kept = savedSecrets(adapter, changed).find((name) => given[name] === undefined);
  if (moves && kept)
    throw invalidField(kept, 'reenter_secret', 'Enter this again for the new server');
  return changed;
}

export function guideOf(adapter: ChannelAdapter): ChannelTypeGuide {
  const { input, summary, before, after } = adapter.setup;
  const schemas = schemasOf(input.prototype as object);
  const defaults = new input() as Record<string, SettingGuide['initial']>;
  return {
    ...{ type: adapter.type, summary, before, after, canTest: adapter.test !== undefined },
    settings: fieldsOf(adapter).map(([name, guide]) => {
      const { input: _, ...schema } = schemas[name] ?? {};
      return { name, initial: defaults[name], ...guide, schema };
    }),
    generated: generatedOf(adapter).flatMap(([name, { label }]) =>
      label ? [{ name, label }] : [],
    ),
  };
}

import type { ChannelTypeGuide } from '@contact-center/contract/channel-setup';
import type { InputClass } from '@contact-center/contract/field-schema';
import {
  Email,
  Flag,
  Nullable,
  Numeric,
  OneOf,
  Optional,
  Text,
} from '@contact-center/contract/fields';

export type Setting = ChannelTypeGuide['settings'][number];
export type SettingValues = Record<string, string | number | boolean | string[] | null | undefined>;

const ANY_LENGTH = 10_000;
export const DIGITS = { pattern: /^\d+$/, code: 'digits', message: 'Use digits only' };

/** The form's switch that clears a saved secret, as an empty box keeps it. */
export const removalOf = (name: string) => `remove-${name}`;

function ruleFor({ schema, secret }: Setting): PropertyDecorator {
  if (schema.enum) return OneOf(schema.enum);
  if (schema.type === 'boolean') return Flag();
  if (schema.type === 'array') return Text({ max: ANY_LENGTH, list: schema.maxItems });
  if (schema.format === 'email' && !schema.optional) return Email();
  if (schema.type === 'integer' || schema.type === 'number') {
    return Numeric({
      min: schema.minimum,
      max: schema.maximum,
      fractions: schema.type === 'number',
    });
  }
  return Text({
    max: schema.maxLength ?? ANY_LENGTH,
    allowEmpty: schema.optional && !secret,
    // Other patterns are left to the server, since a description lacks their flags.
    format: schema.pattern === DIGITS.pattern.source ? DIGITS : undefined,
  });
}

/** Rebuilds the adapter's DTO from its description, so that the form refuses in the user's language. */
export function settingsInput(settings: Setting[], hasSecrets: boolean): InputClass<SettingValues> {
  class Input {}
  Text({ max: 80 })(Input.prototype, 'name');
  for (const setting of settings) {
    const { name, schema, secret } = setting;
    ruleFor(setting)(Input.prototype, name);
    if (schema.nullable && !secret) Nullable()(Input.prototype, name);
    else if (schema.optional || (secret && hasSecrets)) Optional()(Input.prototype, name);
    if (secret) for (const rule of [Flag(), Optional()]) rule(Input.prototype, removalOf(name));
  }
  return Input as InputClass<SettingValues>;
}

export const isShown = ({ when }: Setting, values: SettingValues) =>
  !when || values[when.setting] === when.is;

/** Leaves out hidden settings, and empty ones that clear nothing. */
export function toSave(settings: Setting[], values: SettingValues, stored: SettingValues) {
  const kept = settings.filter(
    (setting) => isShown(setting, values) && (values[setting.name] !== '' || stored[setting.name]),
  );
  return Object.fromEntries(
    kept.map(({ name }) => [name, values[removalOf(name)] ? null : values[name]]),
  );
}

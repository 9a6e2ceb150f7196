/**
 * The field decorators that every DTO is made of. Each declares a rule once: how typed input is
 * tidied, what is refused with which translatable code, and how the API reference describes it.
 */
import { plainToInstance, Transform } from 'class-transformer';
import { ArrayMaxSize } from 'class-validator/cjs/decorator/array/ArrayMaxSize';
import { ArrayMinSize } from 'class-validator/cjs/decorator/array/ArrayMinSize';
import { IsIn } from 'class-validator/cjs/decorator/common/IsIn';
import { IsNotEmpty } from 'class-validator/cjs/decorator/common/IsNotEmpty';
import { ValidateBy } from 'class-validator/cjs/decorator/common/ValidateBy';
import { ValidateIf } from 'class-validator/cjs/decorator/common/ValidateIf';
import { ValidateNested } from 'class-validator/cjs/decorator/common/ValidateNested';
import { Max } from 'class-validator/cjs/decorator/number/Max';
import { Min } from 'class-validator/cjs/decorator/number/Min';
import { IsEmail } from 'class-validator/cjs/decorator/string/IsEmail';
import { IsISO8601 } from 'class-validator/cjs/decorator/string/IsISO8601';
import { IsUrl } from 'class-validator/cjs/decorator/string/IsUrl';
import { Matches } from 'class-validator/cjs/decorator/string/Matches';
import { MaxLength } from 'class-validator/cjs/decorator/string/MaxLength';
import { IsArray } from 'class-validator/cjs/decorator/typechecker/IsArray';
import { IsBoolean } from 'class-validator/cjs/decorator/typechecker/IsBoolean';
import { IsInt } from 'class-validator/cjs/decorator/typechecker/IsInt';
import { IsNumber } from 'class-validator/cjs/decorator/typechecker/IsNumber';
import { IsObject } from 'class-validator/cjs/decorator/typechecker/IsObject';
import { IsString } from 'class-validator/cjs/decorator/typechecker/IsString';
import { describeField, type FieldSchema, type InputClass } from './field-schema';
import { storableText } from './text';

export const UUID_PATTERN = /^[0-9a-f]{8}(-[0-9a-f]{4}){3}-[0-9a-f]{12}$/i;
const E164_PATTERN = /^\+[1-9]\d{6,14}$/;
export const MAX_INTEGER = 2 ** 31 - 1;

interface ListOptions {
  /** Makes the field a list of such values, of at most this many. */
  list?: number;
  minItems?: number;
}

type Refusal = (code: string, message: string, params?: object) => object;

interface FieldRule {
  schema: FieldSchema;
  tidy?: (value: unknown) => unknown;
  checks: (refusal: Refusal) => PropertyDecorator[];
}

const refusalFor =
  (each: boolean): Refusal =>
  (code, message, params) => ({ each, message, context: { code, params } });

function listChecks({ list, minItems = 0 }: ListOptions): PropertyDecorator[] {
  if (list === undefined) return [];
  const refusal = refusalFor(false);
  return [
    IsArray(refusal('list', 'Must be a list')),
    ArrayMinSize(minItems, refusal('minItems', `Add at least ${minItems}`, { min: minItems })),
    ArrayMaxSize(list, refusal('maxItems', `At most ${list} are allowed`, { max: list })),
  ];
}

function field({ schema, tidy = (value) => value, checks }: FieldRule, options: ListOptions) {
  const isList = options.list !== undefined;
  const decorators = [
    Transform(({ value }: { value: unknown }) =>
      isList && Array.isArray(value) ? value.map(tidy) : tidy(value),
    ),
    describeField(isList ? { type: 'array', items: schema, maxItems: options.list } : schema),
    ...listChecks(options),
    ...checks(refusalFor(isList)),
  ];
  return ((target, key) => {
    for (const decorate of decorators) decorate(target, key);
  }) satisfies PropertyDecorator;
}

const onText = (tidy: (text: string) => unknown) => (value: unknown) =>
  typeof value === 'string' ? tidy(storableText(value).trim()) : value;

const required = (refusal: Refusal) => IsNotEmpty(refusal('required', 'This is required'));

interface TextOptions extends ListOptions {
  max: number;
  allowEmpty?: boolean;
  /** Brings typed forms to the stored one, after trimming. */
  normalize?: (text: string) => string;
  format?: { pattern: RegExp; code: string; message: string };
}

export function Text({ max, allowEmpty, normalize, format, ...list }: TextOptions) {
  return field(
    {
      schema: { type: 'string', maxLength: max, pattern: format?.pattern.source },
      tidy: onText(normalize ?? ((text) => text)),
      checks: (refusal) => [
        ...(allowEmpty ? [] : [required(refusal)]),
        IsString(refusal('text', 'Must be text')),
        MaxLength(max, refusal('maxLength', `Use at most ${max} characters`, { max })),
        ...(format ? [Matches(format.pattern, refusal(format.code, format.message))] : []),
      ],
    },
    list,
  );
}

function formatted(
  format: string,
  check: (refusal: Refusal) => PropertyDecorator,
  normalize = (text: string) => text,
) {
  return (options: ListOptions = {}) =>
    field(
      {
        schema: { type: 'string', format },
        tidy: onText(normalize),
        checks: (refusal) => [required(refusal), check(refusal)],
      },
      options,
    );
}

const lowerCase = (text: string) => text.toLowerCase();

export const Email = formatted(
  'email',
  (refusal) => IsEmail({}, refusal('email', 'Enter an e-mail address like name@example.com')),
  lowerCase,
);

export const Uuid = formatted(
  'uuid',
  (refusal) => Matches(UUID_PATTERN, refusal('uuid', 'Must be a UUID')),
  lowerCase,
);

export const E164 = formatted(
  'e164',
  (refusal) => Matches(E164_PATTERN, refusal('e164', 'Enter a number like +14155550123')),
  (text) => text.replace(/[\s().-]/g, '').replace(/^00/, '+'),
);

export const WebAddress = formatted('uri', (refusal) =>
  IsUrl(
    { protocols: ['http', 'https'], require_protocol: true, require_tld: false },
    refusal('url', 'Enter an address that starts with https://'),
  ),
);

/** A moment with its offset, which `new Date()` reads alike on every machine. */
export const Instant = formatted('date-time', (refusal) => (target, key) => {
  const refused = refusal('instant', 'Enter a time like 2027-01-31T09:00:00Z');
  Matches(/^[12]\d{3}-\d\d-\d\dT\d\d:\d\d(:\d\d(\.\d+)?)?(Z|[+-]\d\d:\d\d)$/, refused)(target, key);
  IsISO8601({ strict: true }, refused)(target, key);
});

export function OneOf(values: readonly (string | number)[], options: ListOptions = {}) {
  const choices = values.join(', ');
  return field(
    {
      schema: { type: typeof values[0] === 'number' ? 'integer' : 'string', enum: [...values] },
      tidy: onText((text) => values.find((value) => String(value) === text) ?? text),
      checks: (refusal) => [
        IsIn(values, refusal('oneOf', `Choose one of: ${choices}`, { choices })),
      ],
    },
    options,
  );
}

interface NumberOptions extends ListOptions {
  min?: number;
  max?: number;
  fractions?: boolean;
}

export function Numeric({ min = 0, max = MAX_INTEGER, fractions, ...list }: NumberOptions = {}) {
  return field(
    {
      schema: { type: fractions ? 'number' : 'integer', minimum: min, maximum: max },
      tidy: onText((text) => (/^-?\d+(\.\d+)?$/.test(text) ? Number(text) : text)),
      checks: (refusal) => [
        fractions
          ? IsNumber({}, refusal('number', 'Enter a number'))
          : IsInt(refusal('integer', 'Enter a whole number')),
        Min(min, refusal('min', `Must be at least ${min}`, { min })),
        Max(max, refusal('max', `Must be at most ${max}`, { max })),
      ],
    },
    list,
  );
}

export function Flag() {
  return field(
    {
      schema: { type: 'boolean' },
      tidy: onText((text) => (text === 'true' || text === 'false' ? text === 'true' : text)),
      checks: (refusal) => [IsBoolean(refusal('flag', 'Must be true or false'))],
    },
    {},
  );
}

const isObject = (refusal: Refusal) => IsObject(refusal('object', 'Must be an object'));

export function Nested(input: InputClass, options: ListOptions = {}) {
  return field(
    {
      schema: { type: 'object', input },
      tidy: (value) => (value instanceof Object ? plainToInstance(input, value) : value),
      checks: (refusal) => [isObject(refusal), ValidateNested()],
    },
    options,
  );
}

/** An object whose members the receiving code checks itself. */
export function AnyObject(options: ListOptions = {}) {
  return field({ schema: { type: 'object' }, checks: (refusal) => [isObject(refusal)] }, options);
}

/** A further rule for a field; write it above the field's own decorator so that it runs last. */
export function Rule<Value>(code: string, message: string, holds: (value: Value) => boolean) {
  return ValidateBy(
    { name: code, validator: { validate: holds } },
    refusalFor(false)(code, message),
  );
}

/** May be left out. */
export function Optional(): PropertyDecorator {
  return (target, key) => {
    describeField({ optional: true })(target, key);
    ValidateIf((_, value) => value !== undefined)(target, key);
  };
}

/** May be left out, or cleared with null or an empty text. */
export function Nullable(): PropertyDecorator {
  return (target, key) => {
    describeField({ optional: true, nullable: true })(target, key);
    Transform(({ value }: { value: unknown }) => onText((text) => text || null)(value))(
      target,
      key,
    );
    ValidateIf((_, value) => value !== undefined && value !== null)(target, key);
  };
}

import type { InputClass } from '@contact-center/contract/field-schema';
import { validateInput, type FieldProblem } from '@contact-center/contract/validate';
import type { ArgumentMetadata, PipeTransform } from '@nestjs/common';
import { Refusal } from '../errors';

/** A 422 that says what is wrong with each field. */
export function invalidInput(problems: Record<string, FieldProblem>): Refusal {
  const fields = Object.entries(problems).map(([path, { message }]) => [path, message] as const);
  return new Refusal(422, {
    code: 'invalid_input',
    message: fields
      .slice(0, 5)
      .map(([path, message]) => `${path}: ${message}`)
      .join('; '),
    fields: Object.fromEntries(fields),
    problems,
  });
}

/** The tidied input, or a refusal. */
export function checkInput<Input extends object>(input: InputClass<Input>, plain: unknown): Input {
  const { value, problems } = validateInput(input, plain);
  if (problems) throw invalidInput(problems);
  return value;
}

const UNCHECKED: unknown[] = [undefined, Object, String, Buffer];

/** Checks every `@Body()` and `@Query()` whose type is a DTO class. */
export class InputPipe implements PipeTransform {
  transform(value: unknown, { type, metatype }: ArgumentMetadata): unknown {
    if ((type !== 'body' && type !== 'query') || UNCHECKED.includes(metatype)) return value;
    return checkInput(metatype as InputClass, value ?? {});
  }
}

import { plainToInstance } from 'class-transformer';
import type { ValidationError } from 'class-validator';
import { Validator } from 'class-validator/cjs/validation/Validator';
import type { InputClass } from './field-schema';

const MAX_NESTING = 12;

export interface FieldProblem {
  /** Names the rule, so that the app can translate the message. */
  code: string;
  message: string;
  params?: Record<string, string | number>;
}

export type Validated<Input> =
  | { value: Input; problems?: undefined }
  | { value?: undefined; problems: Record<string, FieldProblem> };

const validator = new Validator();

/** Tidies and checks input against a DTO. Forms and the server both go through here. */
export function validateInput<Input extends object>(
  input: InputClass<Input>,
  plain: unknown,
): Validated<Input> {
  const shapeProblem =
    typeof plain !== 'object' || plain === null || Array.isArray(plain)
      ? 'Send a JSON object'
      : findShapeProblem(plain, 1);
  if (shapeProblem) return { problems: { input: { code: 'shape', message: shapeProblem } } };

  const value = plainToInstance(input, plain, { exposeUnsetFields: false });
  const errors = validator.validateSync(value, { whitelist: true, stopAtFirstError: true });
  return errors.length === 0
    ? { value }
    : { problems: Object.fromEntries(errors.flatMap((error) => listProblems(error, ''))) };
}

function findShapeProblem(value: unknown, depth: number): string | undefined {
  if (typeof value !== 'object' || value === null) return undefined;
  if (depth > MAX_NESTING) return `Nest at most ${MAX_NESTING} levels deep`;
  // class-transformer would call this member as the object's class.
  if (Object.prototype.hasOwnProperty.call(value, 'constructor')) {
    return 'No field may be named "constructor"';
  }
  for (const member of Object.values(value)) {
    const problem = findShapeProblem(member, depth + 1);
    if (problem) return problem;
  }
  return undefined;
}

function listProblems(error: ValidationError, prefix: string): [string, FieldProblem][] {
  const path = prefix + error.property;
  const [broken] = Object.entries(error.constraints ?? {});
  if (!broken) return (error.children ?? []).flatMap((child) => listProblems(child, `${path}.`));
  const [rule, message] = broken;
  const context = error.contexts?.[rule] as Omit<FieldProblem, 'message'> | undefined;
  return [[path, { code: rule, ...context, message }]];
}

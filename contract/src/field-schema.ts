export type InputClass<Input extends object = object> = new () => Input;

/** JSON Schema keywords for one field, as the API reference shows them. */
export interface FieldSchema {
  type?: 'string' | 'integer' | 'number' | 'boolean' | 'object' | 'array';
  format?: string;
  pattern?: string;
  enum?: (string | number)[];
  minimum?: number;
  maximum?: number;
  maxLength?: number;
  maxItems?: number;
  items?: FieldSchema;
  input?: InputClass;
  optional?: boolean;
  nullable?: boolean;
}

/** Every DTO's fields, by the class's prototype. */
export const fieldSchemas = new Map<object, Record<string, FieldSchema>>();

export function describeField(schema: FieldSchema): PropertyDecorator {
  return (prototype, key) => {
    const fields = fieldSchemas.get(prototype) ?? {};
    fields[String(key)] = { ...fields[String(key)], ...schema };
    fieldSchemas.set(prototype, fields);
  };
}

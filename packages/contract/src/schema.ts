/** joi builders that keep their static type, so that one schema yields validation and types. */
import Joi from 'joi';

export type Schema<Value = unknown> = Joi.AnySchema<Value>;
export type Infer<Source> = Source extends Joi.AnySchema<infer Value> ? Value : never;

type Shape = Record<string, Schema>;

type OptionalKeys<Fields extends Shape> = {
  [Key in keyof Fields]: undefined extends Infer<Fields[Key]> ? Key : never;
}[keyof Fields];

type Flatten<Value> = { [Key in keyof Value]: Value[Key] };

type InferShape<Fields extends Shape> = Flatten<
  { [Key in Exclude<keyof Fields, OptionalKeys<Fields>>]: Infer<Fields[Key]> } & {
    [Key in OptionalKeys<Fields>]?: Infer<Fields[Key]>;
  }
>;

export function defineObject<Fields extends Shape>(
  fields: Fields,
): Joi.ObjectSchema<InferShape<Fields>> {
  return Joi.object<InferShape<Fields>, false, Shape>(fields).required();
}

export function defineList<Item>(item: Schema<Item>): Joi.ArraySchema<Item[]> {
  return Joi.array().items(item.optional()).required();
}

export function defineEnum<const Value extends string | number>(
  values: readonly Value[],
): Schema<Value> {
  return Joi.any<Value>()
    .valid(...values)
    .required();
}

export function allowNull<Value>(schema: Schema<Value>): Schema<Value | null> {
  return schema.allow(null);
}

export function allowMissing<Value>(schema: Schema<Value>): Schema<Value | undefined> {
  return schema.optional();
}

export function isOptionalSchema(schema: Schema): boolean {
  return schema.validate(undefined).error === undefined;
}

/** Validates and normalizes `input`. Returns undefined if it is invalid. */
export function parseValue<Value>(schema: Schema<Value>, input: unknown): Value | undefined {
  const result = schema.validate(input);
  return result.error ? undefined : result.value;
}

/** Custom and cross-field rules have no JSON Schema form and are omitted. */
export function toJsonSchema(schema: Schema): Record<string, unknown> {
  return schema['~standard'].jsonSchema.input({ target: 'draft-2020-12' });
}

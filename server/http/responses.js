import { ResponseSerializationError } from 'fastify-type-provider-zod';
import { z } from 'zod';

/** Checks a route's answer against its schema, and writes only the fields that the schema names. */
export function serializerFor({ schema, method, url }) {
  // On first use, or every start would compile every route.
  let compiled;
  return (answer) => {
    const { data, error } = (compiled ??= z.compile(schema)).safeParse(answer);
    if (error) throw new ResponseSerializationError(method, url, { cause: error });
    return JSON.stringify(data);
  };
}

import { once } from "es-toolkit";
import type { FastifySerializerCompiler } from "fastify";
import { ResponseSerializationError } from "fastify-type-provider-zod";
import { z } from "zod";

/**
 * Checks a response and removes the fields that its schema lacks. The type provider's own serializer
 * encodes instead of parsing, which Zod cannot compile.
 */
export const compileSerializer: FastifySerializerCompiler<z.ZodType> = ({ schema, method, url }) => {
  const getCompiledSchema = once(() => z.compile(schema));
  return (response) => {
    const { data, error } = getCompiledSchema().safeParse(response);
    if (error) throw new ResponseSerializationError(method, url, { cause: error });
    return JSON.stringify(data);
  };
};

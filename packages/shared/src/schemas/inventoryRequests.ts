import { sortBy, uniqBy } from "es-toolkit";
import { z } from "zod";

import {
  MAX_BEDS_PER_ROOM,
  MAX_PRICE_STEP_COUNT,
  MIN_BEDS_PER_ROOM,
  priceStepSchema,
  roomTypeSchema,
  saleStatuses
} from "./events.ts";
import {
  createFieldIssue,
  createNameSchema,
  createOptionalTextSchema,
  idSchema,
  priceCentsSchema
} from "./fields.ts";
import { expectedVersionField } from "./preconditions.ts";

const quantitySchema = z.int().min(0).max(1_000_000);

export const roomOptionRequestSchema = z.object({
  type: roomTypeSchema,
  name: createNameSchema(60).nullish(),
  description: createOptionalTextSchema(500),
  saleStatus: z.enum(saleStatuses).optional(),
  bedsPerRoom: z.int().min(MIN_BEDS_PER_ROOM).max(MAX_BEDS_PER_ROOM).optional(),
  /** The price before the first step. */
  priceCents: priceCentsSchema,
  priceSteps: z
    .array(priceStepSchema)
    .max(MAX_PRICE_STEP_COUNT)
    .refine(
      (steps) => uniqBy(steps, (step) => step.startDate).length === steps.length,
      createFieldIssue("PRICE_STEP_DATE_REPEATED", "must not contain a startDate twice")
    )
    .overwrite((steps) => sortBy(steps, ["startDate"]))
    .optional(),
  capacity: quantitySchema
});
export type RoomOptionRequest = z.infer<typeof roomOptionRequestSchema>;

const MAX_SIZE_COUNT = 20;
const sizeSchema = createNameSchema(20);

export const extraRequestSchema = z.object({
  name: createNameSchema(100),
  priceCents: priceCentsSchema,
  sizes: z
    .array(sizeSchema)
    .max(MAX_SIZE_COUNT)
    .overwrite((sizes) => [...new Set(sizes)]),
  /** Ignored when the request gives a list as `sizeStocks`. */
  stock: quantitySchema,
  /** A size that the list omits keeps its stock, or starts with none. Null makes the sizes share `stock`. */
  sizeStocks: z
    .array(z.object({ size: sizeSchema, stock: quantitySchema }))
    .max(MAX_SIZE_COUNT)
    .nullish(),
  requiresBed: z.boolean().optional()
});
export type ExtraRequest = z.infer<typeof extraRequestSchema>;

export const createRoomOptionRequestSchema = roomOptionRequestSchema.extend({ id: idSchema.optional() });
export type CreateRoomOptionRequest = z.infer<typeof createRoomOptionRequestSchema>;

export const updateRoomOptionRequestSchema = roomOptionRequestSchema.partial().extend(expectedVersionField);
export type UpdateRoomOptionRequest = z.infer<typeof updateRoomOptionRequestSchema>;

export const updateExtraRequestSchema = extraRequestSchema.partial().extend(expectedVersionField);
export type UpdateExtraRequest = z.infer<typeof updateExtraRequestSchema>;

export const createExtraRequestSchema = extraRequestSchema.extend({ id: idSchema.optional() });
export type CreateExtraRequest = z.infer<typeof createExtraRequestSchema>;

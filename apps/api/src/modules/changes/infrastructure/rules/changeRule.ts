import type { ResourceTag } from "@rueda/shared/schemas/changes";

import type { RowSql } from "../audiences.ts";

export interface ChangeRule {
  tags: readonly ResourceTag[];
  /** Evaluated for the row before and after the write. Name only users who may read the changed data. */
  audiences: RowSql[];
  /** Limits the rule to writes that change this value. Without it, every write counts. */
  watchedValue?: RowSql;
  ignoresInserts?: boolean;
}

export function watchColumns(...columns: string[]): RowSql {
  return (row) => `row(${columns.map((column) => `${row}.${column}`).join(", ")})`;
}

export function watchAllExcept(column: string): RowSql {
  return (row) => `to_jsonb(${row}) - '${column}'`;
}

export const wholeRow: RowSql = (row) => `to_jsonb(${row})`;

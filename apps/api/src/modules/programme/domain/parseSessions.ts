import type { ImportIssue, SessionFields } from "@rueda/shared/schemas/programme";
import { isEqual } from "es-toolkit";

import { AppError } from "../../../appError.ts";
import { listDataRows } from "./listDataRows.ts";
import { parseSessionRow, type ImportEvent } from "./parseSessionRow.ts";
import { getSessionKey } from "./sessionKeys.ts";
import type { Sheet } from "./sheet.ts";

const MAX_REPORTED_ISSUE_COUNT = 50;

function describeIssue({ row, column, code, value }: ImportIssue): string {
  return [`row ${row}`, column, code, value && JSON.stringify(value)].filter(Boolean).join(" ");
}

/** Returns one session per distinct row, or throws with the issues of all rows. */
export function parseSessions(sheets: Sheet[], event: ImportEvent): SessionFields[] {
  const issues: ImportIssue[] = [];
  const entriesByKey = new Map<string, { session: SessionFields; row: number }>();

  for (const { location, values } of listDataRows(sheets)) {
    if (!values) {
      issues.push({ ...location, code: "ROW_MALFORMED" });
      continue;
    }
    const { session, issues: rowIssues } = parseSessionRow(values, event);
    issues.push(...rowIssues.map((issue) => ({ ...location, ...issue })));
    if (!session) continue;

    const key = getSessionKey(session);
    const earlier = entriesByKey.get(key);
    if (!earlier) {
      entriesByKey.set(key, { session, row: location.row });
    } else if (!isEqual(earlier.session, session)) {
      issues.push({ ...location, code: "ROW_CONFLICT", otherRow: earlier.row });
    }
  }

  if (issues.length > 0) {
    const reportedIssues = issues.slice(0, MAX_REPORTED_ISSUE_COUNT);
    throw new AppError("IMPORT_ROWS_INVALID", reportedIssues.map(describeIssue).join("; "), {
      issues: reportedIssues,
      issueCount: issues.length
    });
  }
  return [...entriesByKey.values()].map((entry) => entry.session);
}

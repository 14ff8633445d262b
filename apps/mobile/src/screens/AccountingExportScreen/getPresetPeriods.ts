import type { AccountingPeriod } from "@rueda/shared/schemas/exports";
import { endOfQuarter } from "date-fns/endOfQuarter";
import { format } from "date-fns/format";
import { startOfQuarter } from "date-fns/startOfQuarter";
import { subQuarters } from "date-fns/subQuarters";

export const presetNames = ["thisQuarter", "lastQuarter", "thisYear", "lastYear"] as const;

function getQuarter(date: Date): AccountingPeriod {
  return {
    startDate: format(startOfQuarter(date), "yyyy-MM-dd"),
    endDate: format(endOfQuarter(date), "yyyy-MM-dd")
  };
}

function getYear(year: number): AccountingPeriod {
  return { startDate: `${year}-01-01`, endDate: `${year}-12-31` };
}

export function getPresetPeriods(now: Date): Record<(typeof presetNames)[number], AccountingPeriod> {
  return {
    thisQuarter: getQuarter(now),
    lastQuarter: getQuarter(subQuarters(now, 1)),
    thisYear: getYear(now.getFullYear()),
    lastYear: getYear(now.getFullYear() - 1)
  };
}

import type { ImportIssue, TableReport } from "@rueda/shared/schemas/tableImport";
import { compact } from "es-toolkit";
import { useTranslation } from "react-i18next";

import { Banner } from "../ui/Banner";
import { ListGroup } from "../ui/ListGroup";
import { ListRow } from "../ui/ListRow";
import type { Option } from "../ui/Option";
import { Stack } from "../ui/Stack";
import { Text } from "../ui/Text";

interface TableIssuesProps {
  table: TableReport;
  /** The import's columns, with their translated names. */
  columnOptions: Option<string>[];
}

/** The missing columns or the invalid rows that prevent an import. */
export function TableIssues({
  table: { missingColumns, issues, issueCount },
  columnOptions
}: TableIssuesProps) {
  const { t } = useTranslation("tableImport");
  const getColumnLabel = (column?: string) => columnOptions.find(({ value }) => value === column)?.label;

  function renderIssue({ code, sheet, row, column, value, maxLength, otherRow }: ImportIssue) {
    const location = compact([sheet, t("row", { row }), getColumnLabel(column)]).join(" · ");
    return (
      <ListRow
        key={location}
        title={location}
        subtitle={t(`issues.${code}`, { value, maxLength, otherRow })}
      />
    );
  }

  if (missingColumns.length > 0) {
    const columns = missingColumns.map(getColumnLabel).join(", ");
    return (
      <Banner
        tone="danger"
        title={t("missingColumns", { columns })}
        message={t("errors.IMPORT_COLUMNS_MISSING")}
      />
    );
  }

  return (
    <Stack>
      <Banner tone="danger" message={t("errors.IMPORT_ROWS_INVALID")} />
      <ListGroup>{issues.map(renderIssue)}</ListGroup>
      {issueCount > issues.length && (
        <Text color="textMuted" align="center">
          {t("moreIssues", { remaining: issueCount - issues.length })}
        </Text>
      )}
    </Stack>
  );
}

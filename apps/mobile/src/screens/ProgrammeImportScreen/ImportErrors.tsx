import {
  invalidRowsDetailsSchema,
  missingColumnsDetailsSchema,
  type ImportIssue
} from "@rueda/shared/schemas/programme";
import { compact } from "es-toolkit";
import { useTranslation } from "react-i18next";

import { isApiError, isPermanentError } from "../../api/client/ApiError";
import { Banner } from "../../components/ui/Banner";
import { ErrorBanner } from "../../components/ui/ErrorBanner";
import { ListGroup } from "../../components/ui/ListGroup";
import { ListRow } from "../../components/ui/ListRow";
import { Stack } from "../../components/ui/Stack";
import { Text } from "../../components/ui/Text";

function IssueRow({ issue }: { issue: ImportIssue }) {
  const { t } = useTranslation("programme");
  const { code, sheet, row, column, value, maxLength, otherRow } = issue;
  const location = compact([sheet, t("import.row", { row }), column && t(`columns.${column}`)]);

  return (
    <ListRow title={location.join(" · ")} subtitle={t(`issues.${code}`, { value, maxLength, otherRow })} />
  );
}

export function ImportErrors({ error, onRetry }: { error: unknown; onRetry: () => unknown }) {
  const { t } = useTranslation("programme");
  const details = isApiError(error) ? error.details : undefined;
  const missingColumns = missingColumnsDetailsSchema.safeParse(details).data?.columns;
  const { issues = [], issueCount = 0 } = invalidRowsDetailsSchema.safeParse(details).data ?? {};

  if (missingColumns) {
    const columns = missingColumns.map((column) => t(`columns.${column}`)).join(", ");
    return (
      <Banner
        tone="danger"
        title={t("import.missingColumns", { columns })}
        message={t("errors.IMPORT_COLUMNS_MISSING")}
      />
    );
  }

  return (
    <Stack>
      <ErrorBanner error={error} onRetry={isPermanentError(error) ? undefined : onRetry} />
      {issues.length > 0 && (
        <ListGroup>
          {issues.map((issue) => (
            <IssueRow key={[issue.sheet, issue.row, issue.column].join()} issue={issue} />
          ))}
        </ListGroup>
      )}
      {issueCount > issues.length && (
        <Text color="textMuted" align="center">
          {t("import.moreIssues", { remaining: issueCount - issues.length })}
        </Text>
      )}
    </Stack>
  );
}

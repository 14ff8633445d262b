import type { FileColumn, TableReport } from "@rueda/shared/schemas/tableImport";
import Check from "lucide-react-native/icons/check";
import EyeOff from "lucide-react-native/icons/eye-off";
import { useState } from "react";
import { useTranslation } from "react-i18next";

import { OptionSheet } from "../sheets/OptionSheet";
import { Banner } from "../ui/Banner";
import { Chip } from "../ui/Chip";
import type { Option } from "../ui/Option";
import { Row } from "../ui/Row";
import { Section } from "../ui/Section";

interface ColumnMappingSectionProps<Column extends string> {
  table: TableReport;
  /** The import's columns, with their translated names. */
  columnOptions: Option<Column>[];
  isDisabled: boolean;
  onMapColumn: (header: string, column: Column | null) => unknown;
}

/** Shows how each column of the file was read. Pressing one changes it. */
export function ColumnMappingSection<Column extends string>({
  table: { columns, skippedSheets },
  columnOptions,
  isDisabled,
  onMapColumn
}: ColumnMappingSectionProps<Column>) {
  const { t } = useTranslation("tableImport");
  const [editedColumn, setEditedColumn] = useState<FileColumn>();
  if (columns.length === 0) return null;

  const ignoreOption = { value: null, label: t("columns.ignored") };
  const getOption = ({ column }: FileColumn) =>
    columnOptions.find(({ value }) => value === column) ?? ignoreOption;

  function getChipLabel(fileColumn: FileColumn): string {
    const { label } = getOption(fileColumn);
    return label === fileColumn.header ? label : `${fileColumn.header} → ${label}`;
  }

  return (
    <Section title={t("columns.title")} description={t("columns.description")}>
      <Row gap="xs" wrap>
        {columns.map((fileColumn) => (
          <Chip
            key={fileColumn.header}
            label={getChipLabel(fileColumn)}
            icon={fileColumn.column ? Check : EyeOff}
            isDisabled={isDisabled}
            onPress={() => setEditedColumn(fileColumn)}
          />
        ))}
      </Row>
      {skippedSheets.length > 0 && (
        <Banner tone="accent" message={t("skippedSheets", { sheets: skippedSheets.join(", ") })} />
      )}
      {editedColumn && (
        <OptionSheet<Column | null>
          isVisible
          title={editedColumn.example ? t("columns.example", { ...editedColumn }) : editedColumn.header}
          options={[...columnOptions, ignoreOption]}
          value={getOption(editedColumn).value}
          onChange={(column) => onMapColumn(editedColumn.header, column)}
          onClose={() => setEditedColumn(undefined)}
        />
      )}
    </Section>
  );
}

import type { FileValue } from "@rueda/shared/schemas/bookingImport";
import { compact, sortBy } from "es-toolkit";
import { useState } from "react";
import { useTranslation } from "react-i18next";

import { OptionSheet } from "../../components/sheets/OptionSheet";
import { Badge } from "../../components/ui/Badge";
import { ListGroup } from "../../components/ui/ListGroup";
import { ListRow } from "../../components/ui/ListRow";
import type { Option } from "../../components/ui/Option";
import { Section } from "../../components/ui/Section";

/** A wrongly mapped column has a distinct value in every row. */
const MAX_VISIBLE_VALUE_COUNT = 40;

interface ValueMappingSectionProps {
  kind: "options" | "collaborators";
  values: FileValue[];
  targets: Option<string>[];
  isDisabled: boolean;
  onMapValue: (key: string, targetId: string | null) => unknown;
}

/** Shows what each distinct value of a column stands for, unmapped values first. Pressing one changes it. */
export function ValueMappingSection({
  kind,
  values,
  targets,
  isDisabled,
  onMapValue
}: ValueMappingSectionProps) {
  const { t } = useTranslation("bookingImport");
  const [editedValue, setEditedValue] = useState<FileValue>();
  if (values.length === 0) return null;

  const options = [...targets, { value: null, label: t(`${kind}.none`) }];
  const visibleValues = sortBy(values, [({ isMapped }) => Number(isMapped)]).slice(
    0,
    MAX_VISIBLE_VALUE_COUNT
  );
  const getTitle = ({ text }: FileValue) => (text ? t("values.quoted", { text }) : t("values.empty"));
  const findOption = ({ isMapped, targetId }: FileValue) =>
    isMapped ? options.find((option) => option.value === targetId) : undefined;
  const getSubtitle = (value: FileValue) =>
    compact([t("values.rowCount", { count: value.rowCount }), findOption(value)?.label]).join(" → ");

  return (
    <Section title={t(`${kind}.title`)} description={t(`${kind}.description`)}>
      <ListGroup>
        {visibleValues.map((value) => (
          <ListRow
            key={value.key}
            title={getTitle(value)}
            subtitle={getSubtitle(value)}
            trailing={!value.isMapped && <Badge tone="accent" label={t("values.choose")} />}
            isDisabled={isDisabled}
            onPress={() => setEditedValue(value)}
          />
        ))}
      </ListGroup>
      {editedValue && (
        <OptionSheet<string | null>
          isVisible
          title={getTitle(editedValue)}
          options={options}
          value={findOption(editedValue)?.value}
          onChange={(targetId) => onMapValue(editedValue.key, targetId)}
          onClose={() => setEditedValue(undefined)}
        />
      )}
    </Section>
  );
}

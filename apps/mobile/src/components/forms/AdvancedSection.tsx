import ChevronDown from "lucide-react-native/icons/chevron-down";
import ChevronUp from "lucide-react-native/icons/chevron-up";
import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { Divider } from "../ui/Divider";
import { Icon } from "../ui/Icon";
import { ListRow } from "../ui/ListRow";
import { Stack } from "../ui/Stack";
import { Touchable } from "../ui/Touchable";

interface AdvancedSectionProps {
  /** Names the settings inside. */
  summary: string;
  /** Pass true when one of the settings is in use. */
  isInitiallyExpanded?: boolean;
  /** Expands the section, so that no field error is hidden. */
  hasError?: boolean;
  children: ReactNode;
}

/** Rare settings, collapsed under "Advanced". A form keeps the values of collapsed fields. */
export function AdvancedSection({
  summary,
  isInitiallyExpanded = false,
  hasError,
  children
}: AdvancedSectionProps) {
  const { t } = useTranslation();
  const [isExpanded, setIsExpanded] = useState(isInitiallyExpanded);
  if (hasError && !isExpanded) setIsExpanded(true);

  return (
    <Stack gap="xs">
      <Divider />
      <Touchable aria-expanded={isExpanded} onPress={() => setIsExpanded(!isExpanded)}>
        <ListRow
          title={t("form.advanced")}
          subtitle={summary}
          trailing={<Icon icon={isExpanded ? ChevronUp : ChevronDown} color="textMuted" />}
        />
      </Touchable>
      {isExpanded && <Stack gap="lg">{children}</Stack>}
    </Stack>
  );
}

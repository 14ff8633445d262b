import type { ProgrammeSession } from "@rueda/shared/schemas/programme";
import { compact, uniqBy } from "es-toolkit";
import Star from "lucide-react-native/icons/star";
import { useTranslation } from "react-i18next";

import { ChipRow } from "../../components/ui/ChipRow";
import type { Option } from "../../components/ui/Option";
import { getLevelFilter, type SessionFilter } from "./sessionFilter";

interface FilterChipsProps {
  sessions: ProgrammeSession[];
  value: SessionFilter;
  onChange: (filter: SessionFilter) => void;
}

export function FilterChips({ sessions, ...choiceProps }: FilterChipsProps) {
  const { t } = useTranslation("programme");
  const levels = uniqBy(compact(sessions.map((session) => session.level)), getLevelFilter);
  const options: Option<SessionFilter>[] = [
    { value: "all", label: t("filters.all") },
    { value: "favourites", label: t("filters.favourites"), icon: Star },
    ...levels.map((level) => ({ value: getLevelFilter(level), label: level }))
  ];

  return <ChipRow options={options} {...choiceProps} />;
}

import { creditStates, type StatementCredit } from "@rueda/shared/schemas/bankStatements";
import { sumBy } from "es-toolkit";
import CircleCheck from "lucide-react-native/icons/circle-check";
import CopyCheck from "lucide-react-native/icons/copy-check";
import Lightbulb from "lucide-react-native/icons/lightbulb";
import UserSearch from "lucide-react-native/icons/user-search";
import { useTranslation } from "react-i18next";

import { Banner } from "../../components/ui/Banner";
import { ListGroup } from "../../components/ui/ListGroup";
import { ListRow } from "../../components/ui/ListRow";
import { Stack } from "../../components/ui/Stack";
import { useFormatters } from "../../i18n/useFormatters";
import { ExcessLabel } from "./ExcessLabel";

const stateAppearances = {
  matched: { icon: CircleCheck, tone: "success" },
  suggested: { icon: Lightbulb, tone: "accent" },
  unmatched: { icon: UserSearch, tone: "info" },
  duplicate: { icon: CopyCheck, tone: "neutral" }
} as const;

export function StatementSummary({ credits }: { credits: StatementCredit[] }) {
  const { t } = useTranslation("bankStatements");
  const { formatMoney } = useFormatters();
  if (credits.length === 0) return <Banner message={t("import.noCredits")} />;
  if (credits.every(({ state }) => state === "duplicate"))
    return <Banner tone="success" message={t("import.upToDate")} />;

  const groups = creditStates
    .map((state) => ({ state, items: credits.filter((credit) => credit.state === state) }))
    .filter(({ items }) => items.length > 0);

  return (
    <Stack gap="sm">
      <ListGroup>
        {groups.map(({ state, items }) => (
          <ListRow
            key={state}
            {...stateAppearances[state]}
            title={t(`states.${state}.count`, { count: items.length })}
            subtitle={t(`states.${state}.outcome`)}
            value={formatMoney(sumBy(items, (credit) => credit.amountCents))}
          />
        ))}
      </ListGroup>
      <ExcessLabel shares={credits.flatMap((credit) => credit.shares)} />
    </Stack>
  );
}

import { Card } from "../ui/Card";
import { InstalmentRow, type TimelineInstalment } from "./InstalmentRow";

export function InstalmentTimeline({ instalments }: { instalments: TimelineInstalment[] }) {
  return (
    <Card gap="none">
      {instalments.map((instalment) => (
        <InstalmentRow
          key={instalment.index}
          instalment={instalment}
          isLast={instalment === instalments.at(-1)}
        />
      ))}
    </Card>
  );
}

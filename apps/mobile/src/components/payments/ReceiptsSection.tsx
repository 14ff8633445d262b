import type { Receipt } from "@rueda/shared/schemas/payments";
import { useTranslation } from "react-i18next";

import { ListGroup } from "../ui/ListGroup";
import type { QueryState } from "../ui/query/QueryState";
import { QueryView } from "../ui/query/QueryView";
import { Section } from "../ui/Section";
import { Text } from "../ui/Text";
import { ReceiptRow } from "./ReceiptRow";

export function ReceiptsSection({ query }: { query: QueryState<Receipt[]> }) {
  const { t } = useTranslation("payments");

  return (
    <Section title={t("receipts.title")}>
      <QueryView query={query}>
        {(receipts) =>
          receipts.length === 0 ? (
            <Text color="textMuted">{t("receipts.empty")}</Text>
          ) : (
            <ListGroup>
              {receipts.map((receipt) => (
                <ReceiptRow key={receipt.receiptNo} receipt={receipt} />
              ))}
            </ListGroup>
          )
        }
      </QueryView>
    </Section>
  );
}

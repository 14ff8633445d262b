import type { Receipt } from "@rueda/shared/schemas/payments";
import { useTranslation } from "react-i18next";

import { ListGroup } from "../ListGroup";
import { ReceiptRow } from "./ReceiptRow";
import type { QueryState } from "../query/QueryState";
import { QueryView } from "../QueryView";
import { Section } from "../Section";
import { Text } from "../Text";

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

import type { Receipt } from "@rueda/shared/schemas/payments";
import { useTranslation } from "react-i18next";

import { ListGroup } from "../../components/ListGroup";
import { ReceiptRow } from "../../components/payment/ReceiptRow";
import type { QueryState } from "../../components/query/QueryState";
import { QueryView } from "../../components/QueryView";
import { Section } from "../../components/Section";
import { Text } from "../../components/Text";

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

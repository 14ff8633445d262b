import type { BankCredit, DismissCreditRequest } from "@rueda/shared/schemas/bankStatements";
import { useTranslation } from "react-i18next";

import { useDismissCreditMutation, useReopenCreditMutation } from "../../api/bankStatementsApi";
import { Badge } from "../../components/ui/Badge";
import { Banner } from "../../components/ui/Banner";
import { Button } from "../../components/ui/Button";
import { Card } from "../../components/ui/Card";
import { Row } from "../../components/ui/Row";
import { useFormatters } from "../../i18n/useFormatters";
import { CreditHeading } from "./CreditHeading";
import { ShareRow } from "./ShareRow";
import { Suggestion } from "./Suggestion";
import { useOutcomeToast } from "./useOutcomeToast";

export function CreditCard({ credit, onAssign }: { credit: BankCredit; onAssign: () => void }) {
  const { t } = useTranslation("bankStatements");
  const { formatMoney, formatDate } = useFormatters();
  const showOutcome = useOutcomeToast();
  const [requestDismissal] = useDismissCreditMutation();
  const [requestReopening] = useReopenCreditMutation();
  const { amountCents, unassignedCents, dismissalReason, assignments, similarCredit, suggestions } = credit;

  const target = { creditId: credit.id, expectedVersion: credit.version };
  const isWaiting = unassignedCents > 0 && !dismissalReason;
  const isAlreadyRecorded = assignments.some((assignment) => assignment.isAlreadyRecorded);

  function dismissCredit(reason: DismissCreditRequest["reason"]) {
    return showOutcome(requestDismissal({ ...target, reason }), t("toasts.resolved"));
  }

  return (
    <Card gap="sm">
      <CreditHeading credit={credit} variant="heading" />
      {assignments.map((share, index) => (
        <ShareRow key={index} share={share} creditCents={amountCents} />
      ))}
      {(dismissalReason || isAlreadyRecorded) && (
        <Row justify="space-between" wrap>
          <Badge label={t(`badges.${dismissalReason ?? "alreadyRecorded"}`)} />
          <Button
            label={t("actions.undo")}
            variant="ghost"
            isCompact
            onPress={() => showOutcome(requestReopening(target), t("toasts.reopened"))}
          />
        </Row>
      )}
      {isWaiting && (
        <>
          {credit.hasVoidedPayment && <Badge tone="danger" label={t("badges.voided")} />}
          {unassignedCents < amountCents && (
            <Badge tone="accent" label={t("unassigned", { amount: formatMoney(unassignedCents) })} />
          )}
          {similarCredit && (
            <Banner
              tone="accent"
              title={t("badges.possibleDuplicate")}
              message={t("similarCredit", {
                date: formatDate(similarCredit.date),
                description: similarCredit.description
              })}
              action={{ label: t("actions.sameTransfer"), onPress: () => dismissCredit("duplicate") }}
            />
          )}
          {suggestions.map((suggestion) => (
            <Suggestion
              key={suggestion.shares.map(({ booking }) => booking.id).join()}
              credit={credit}
              suggestion={suggestion}
            />
          ))}
          <Row gap="sm">
            <Button
              label={t("actions.assign")}
              variant={suggestions.length > 0 ? "ghost" : "secondary"}
              isCompact
              flex
              onPress={onAssign}
            />
            <Button
              label={t("actions.ignore")}
              variant="ghost"
              isCompact
              flex
              onPress={() => dismissCredit("ignored")}
            />
          </Row>
        </>
      )}
    </Card>
  );
}

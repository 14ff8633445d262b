import { skipToken } from "@reduxjs/toolkit/query/react";
import { isBookingActive } from "@rueda/shared/rules/bookingBalance";
import { hasAnswerRetentionEnded } from "@rueda/shared/rules/questions";
import type { Booking } from "@rueda/shared/schemas/bookings";
import Footprints from "lucide-react-native/icons/footprints";
import { useTranslation } from "react-i18next";

import { useGetAnswersQuery } from "../../api/questionsApi";
import { useQuestionTexts } from "../../hooks/questions/useQuestionTexts";
import { useSheet } from "../../hooks/sheets/useSheet";
import { useNetworkStatus } from "../../hooks/useNetworkStatus";
import { useNow } from "../../hooks/useNow";
import { ErrorBanner } from "../ui/ErrorBanner";
import { ListGroup } from "../ui/ListGroup";
import { ListRow } from "../ui/ListRow";
import { Section } from "../ui/Section";
import { Text } from "../ui/Text";
import { AnswersCard } from "./AnswersCard";
import { DanceRoleSheet } from "./DanceRoleSheet";

/** The dance role and the answers, for the owner and for staff. Renders nothing when none is asked. */
export function AnswersSection({ booking }: { booking: Booking }) {
  const { t } = useTranslation("questions");
  const { roleTexts } = useQuestionTexts();
  const { isOffline } = useNetworkStatus();
  const { openSheet, closeSheet, sheetProps } = useSheet();
  const now = useNow();

  const { event, danceRole } = booking;
  const canHaveAnswers = event.hasQuestions && !hasAnswerRetentionEnded(event, now);
  const {
    currentData: bookingAnswers,
    error,
    refetch
  } = useGetAnswersQuery(canHaveAnswers ? booking.id : skipToken);
  const isRoleVisible = event.asksDanceRole && isBookingActive(booking);

  function renderAnswers() {
    if (bookingAnswers) {
      return (
        bookingAnswers.questions.length > 0 && (
          <AnswersCard booking={booking} bookingAnswers={bookingAnswers} />
        )
      );
    }
    if (canHaveAnswers && isOffline) return <Text color="textMuted">{t("answers.offline")}</Text>;
    return error && <ErrorBanner error={error} onRetry={refetch} />;
  }

  const answersContent = renderAnswers();
  if (!isRoleVisible && !answersContent) return null;

  return (
    <Section title={t("answers.title")}>
      {isRoleVisible && (
        <ListGroup>
          <ListRow
            icon={Footprints}
            tone={danceRole ? "neutral" : "accent"}
            title={roleTexts.title}
            value={danceRole ? roleTexts[danceRole] : t("answers.missing")}
            onPress={openSheet}
          />
        </ListGroup>
      )}
      {answersContent}
      {sheetProps.isVisible && <DanceRoleSheet booking={booking} onClose={closeSheet} />}
    </Section>
  );
}

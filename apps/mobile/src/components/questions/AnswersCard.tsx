import { isBookingActive } from "@rueda/shared/rules/bookingBalance";
import { getLocalDate } from "@rueda/shared/rules/eventTime";
import {
  getAnswerDeadline,
  listEditableQuestions,
  listMissingQuestions
} from "@rueda/shared/rules/questions";
import type { Booking } from "@rueda/shared/schemas/bookings";
import type { BookingAnswers } from "@rueda/shared/schemas/questions";
import Pencil from "lucide-react-native/icons/pencil";
import { useTranslation } from "react-i18next";

import { useCurrentUser } from "../../hooks/accounts/useCurrentUser";
import { useQuestionTexts } from "../../hooks/questions/useQuestionTexts";
import { useSheet } from "../../hooks/sheets/useSheet";
import { useNow } from "../../hooks/useNow";
import { useFormatters } from "../../i18n/useFormatters";
import { Button } from "../ui/Button";
import { Card } from "../ui/Card";
import { Stack } from "../ui/Stack";
import { Text } from "../ui/Text";
import { AnswersSheet } from "./AnswersSheet";

export function AnswersCard({
  booking,
  bookingAnswers
}: {
  booking: Booking;
  bookingAnswers: BookingAnswers;
}) {
  const { t } = useTranslation("questions");
  const { formatDate } = useFormatters();
  const { formatLabel, formatAnswer } = useQuestionTexts();
  const { openSheet, closeSheet, sheetProps } = useSheet();
  const isStaff = useCurrentUser().role === "staff";
  const now = useNow();

  const { event } = booking;
  const { questions, answers } = bookingAnswers;
  const editableQuestions = isBookingActive(booking)
    ? listEditableQuestions(bookingAnswers, event, { isStaff, now })
    : [];
  const missingQuestions = listMissingQuestions(editableQuestions, answers);
  const deadline = getAnswerDeadline(event);
  const hasDeadlinePassed = getLocalDate(now, event.timeZone) > deadline;

  return (
    <Card>
      {questions.map((question) => (
        <Stack key={question.id} gap="none" accessible>
          <Text variant="caption" color="textMuted">
            {formatLabel(question)}
          </Text>
          {missingQuestions.includes(question) ? (
            <Text variant="bodyStrong" color="accentText">
              {t("answers.missing")}
            </Text>
          ) : (
            <Text>{formatAnswer(question, answers[question.id]) || "—"}</Text>
          )}
        </Stack>
      ))}
      {editableQuestions.length > 0 && (
        <Button
          label={t(missingQuestions.length > 0 ? "answers.complete" : "answers.edit")}
          icon={Pencil}
          variant="secondary"
          isCompact
          onPress={openSheet}
        />
      )}
      {isBookingActive(booking) && !isStaff && (
        <Text variant="caption" color="textMuted">
          {t(hasDeadlinePassed ? "answers.deadlinePassed" : "answers.deadline", {
            date: formatDate(deadline)
          })}
        </Text>
      )}
      {sheetProps.isVisible && (
        <AnswersSheet
          {...bookingAnswers}
          questions={editableQuestions}
          bookingId={booking.id}
          canClearRequired={isStaff || !booking.isAttendeeRegistered}
          onClose={closeSheet}
        />
      )}
    </Card>
  );
}

import { WAITLIST_HOLD_HOURS, type OwnWaitlistEntry } from "@rueda/shared/schemas/waitlist";
import { compact } from "es-toolkit";
import { router } from "expo-router";
import Hourglass from "lucide-react-native/icons/hourglass";
import { useTranslation } from "react-i18next";

import { useLeaveWaitlistMutation } from "../../api/waitlistApi";
import { useOptionFormatter } from "../../hooks/bookings/useOptionFormatter";
import { useQuestionTexts } from "../../hooks/questions/useQuestionTexts";
import { useSheet } from "../../hooks/sheets/useSheet";
import { useFormatters } from "../../i18n/useFormatters";
import { ConfirmSheet } from "../sheets/ConfirmSheet";
import { Button } from "../ui/Button";
import { Card } from "../ui/Card";
import { IconTile } from "../ui/IconTile";
import { Row } from "../ui/Row";
import { Stack } from "../ui/Stack";
import { Text } from "../ui/Text";

export function WaitlistEntryCard({ entry }: { entry: OwnWaitlistEntry }) {
  const { t } = useTranslation("changes");
  const formatOptionName = useOptionFormatter();
  const { roleTexts } = useQuestionTexts();
  const { formatDayTime } = useFormatters();
  const { openSheet, sheetProps } = useSheet();
  const [leaveWaitlist] = useLeaveWaitlistMutation();
  const { eventId, roomOptionId, heldUntil, danceRole } = entry;

  return (
    <Card>
      <Row>
        <IconTile icon={Hourglass} tone={heldUntil ? "success" : "info"} />
        <Stack gap="none" flex>
          <Text variant="bodyStrong">
            {heldUntil ? t("waitlist.heldForYou") : t("waitlist.position", { position: entry.position })}
          </Text>
          <Text variant="caption" color="textMuted">
            {compact([entry.eventName, formatOptionName(entry), danceRole && roleTexts[danceRole]]).join(
              " · "
            )}
          </Text>
        </Stack>
      </Row>
      <Text color="textMuted">
        {heldUntil
          ? t("waitlist.bookBy", { time: formatDayTime(heldUntil, entry.timeZone) })
          : t("waitlist.hint", { hours: WAITLIST_HOLD_HOURS })}
      </Text>
      <Row gap="sm">
        <Button label={t("waitlist.leave")} variant="secondary" isCompact flex onPress={openSheet} />
        {heldUntil !== null && (
          <Button
            label={t("waitlist.bookNow")}
            isCompact
            flex
            onPress={() =>
              router.navigate({ pathname: "/events/[eventId]/book", params: { eventId, roomOptionId } })
            }
          />
        )}
      </Row>
      <ConfirmSheet
        title={t("waitlist.leaveTitle")}
        message={t("waitlist.removalMessage")}
        confirmLabel={t("waitlist.leaveConfirm")}
        isDestructive
        onConfirm={() => leaveWaitlist(entry.id).unwrap()}
        {...sheetProps}
      />
    </Card>
  );
}

import { getLocalDate } from "@rueda/shared/rules/eventTime";
import type { DiscountCode } from "@rueda/shared/schemas/discountCodes";
import type { EventDetail } from "@rueda/shared/schemas/events";
import { compact } from "es-toolkit";
import Share from "lucide-react-native/icons/share";
import Ticket from "lucide-react-native/icons/ticket";
import UserRound from "lucide-react-native/icons/user-round";
import { useTranslation } from "react-i18next";

import { Badge } from "../../components/ui/Badge";
import { Card } from "../../components/ui/Card";
import { IconButton } from "../../components/ui/IconButton";
import { IconLabel } from "../../components/ui/IconLabel";
import { Row } from "../../components/ui/Row";
import { Text } from "../../components/ui/Text";
import { Touchable } from "../../components/ui/Touchable";
import { useShareEvent } from "../../hooks/events/useShareEvent";
import { useNow } from "../../hooks/useNow";
import { createStyles } from "../../theme/createStyles";
import { spacing } from "../../theme/tokens";
import { useCodeFormatter } from "./useCodeFormatter";

function findUnusableState({ isEnabled, expiryDate, maxUses, usedCount }: DiscountCode, today: string) {
  if (!isEnabled) return "disabled";
  if (expiryDate !== null && expiryDate < today) return "expired";
  return usedCount === maxUses ? "exhausted" : undefined;
}

interface CodeCardProps {
  event: EventDetail;
  discountCode: DiscountCode;
  onPress: () => void;
}

export function CodeCard({ event, discountCode, onPress }: CodeCardProps) {
  const { t } = useTranslation("codes");
  const styles = useStyles();
  const shareEvent = useShareEvent();
  const formatCodeTerms = useCodeFormatter(event);
  const unusableState = findUnusableState(discountCode, getLocalDate(useNow(), event.timeZone));
  const terms = formatCodeTerms(discountCode);
  const { code } = discountCode;

  return (
    <Card gap="none" padding="none" style={styles.card}>
      <Touchable onPress={onPress} style={styles.terms}>
        <Row gap="sm" wrap>
          <Text variant="heading" color={unusableState ? "textMuted" : "text"}>
            {code}
          </Text>
          {unusableState && <Badge label={t(`states.${unusableState}`)} />}
        </Row>
        <Text variant="bodyStrong" color={unusableState ? "textMuted" : "accentText"}>
          {terms.discount}
        </Text>
        <Text variant="caption" color="textMuted">
          {compact([terms.uses, terms.expiry]).join(" · ")}
        </Text>
        {terms.options !== null && <IconLabel icon={Ticket} variant="caption" label={terms.options} />}
        {terms.collaborator !== null && (
          <IconLabel icon={UserRound} variant="caption" label={terms.collaborator} />
        )}
      </Touchable>
      {!unusableState && event.status !== "draft" && (
        <IconButton
          icon={Share}
          variant="outlined"
          label={t("share", { code })}
          onPress={() => shareEvent(event, code)}
        />
      )}
    </Card>
  );
}

const useStyles = createStyles(() => ({
  card: { flexDirection: "row", alignItems: "center", paddingRight: spacing.lg },
  terms: { flex: 1, gap: spacing.xs, padding: spacing.lg }
}));

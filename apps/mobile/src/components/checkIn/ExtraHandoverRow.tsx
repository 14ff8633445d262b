import { isBookingConfirmed } from "@rueda/shared/rules/bookingBalance";
import type { HandoverLine } from "@rueda/shared/rules/extraHandovers";
import type { Guest } from "@rueda/shared/schemas/checkIn";
import Gift from "lucide-react-native/icons/gift";
import { useState } from "react";
import { useTranslation } from "react-i18next";

import { useExtraFormatter } from "../../hooks/bookings/useExtraFormatter";
import { useExtraHandover } from "../../hooks/checkIn/useExtraHandover";
import { createStyles } from "../../theme/createStyles";
import { spacing } from "../../theme/tokens";
import { ConfirmPrompt } from "../sheets/ConfirmPrompt";
import { Banner } from "../ui/Banner";
import { CheckboxRow } from "../ui/CheckboxRow";
import { ListRow } from "../ui/ListRow";
import { Stack } from "../ui/Stack";

interface ExtraHandoverRowProps {
  eventId: string;
  guest: Guest;
  line: HandoverLine;
}

function HandoverCheckbox({ eventId, guest, line, extraId }: ExtraHandoverRowProps & { extraId: string }) {
  const { t } = useTranslation("entry");
  const formatExtra = useExtraFormatter();
  const styles = useStyles();
  const { recordHandover, undoHandover, refusalMessage } = useExtraHandover(eventId, guest, {
    ...line,
    extraId
  });
  const [isUndoing, setIsUndoing] = useState(false);

  const { qty, handedOverQty } = line;
  const isHandedOver = handedOverQty === qty;
  const pendingLabel =
    handedOverQty > 0 ? t("handover.partial", { handedOverQty, qty }) : t("handover.pending");

  return (
    <Stack gap="sm" style={(isUndoing || refusalMessage !== undefined) && styles.expanded}>
      <CheckboxRow
        title={formatExtra(line)}
        subtitle={isHandedOver ? t("handover.done") : pendingLabel}
        subtitleColor={isHandedOver ? "success" : undefined}
        isChecked={isHandedOver}
        onPress={isHandedOver ? () => setIsUndoing(true) : recordHandover}
      />
      {refusalMessage !== undefined && <Banner tone="danger" message={refusalMessage} />}
      {isUndoing && (
        <ConfirmPrompt
          title={t("handover.undoTitle")}
          confirmLabel={t("handover.undoConfirm")}
          onConfirm={() => undoHandover().then(() => setIsUndoing(false))}
          onCancel={() => setIsUndoing(false)}
        />
      )}
    </Stack>
  );
}

export function ExtraHandoverRow(props: ExtraHandoverRowProps) {
  const formatExtra = useExtraFormatter();
  const { guest, line } = props;
  if (line.extraId && isBookingConfirmed(guest))
    return <HandoverCheckbox {...props} extraId={line.extraId} />;
  return <ListRow icon={Gift} title={formatExtra(line)} />;
}

const useStyles = createStyles(() => ({ expanded: { paddingBottom: spacing.md } }));

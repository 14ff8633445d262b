import Phone from "lucide-react-native/icons/phone";
import { useTranslation } from "react-i18next";

import { CheckboxRow } from "../../components/ui/CheckboxRow";
import { IconButton } from "../../components/ui/IconButton";
import { Row } from "../../components/ui/Row";
import { Text } from "../../components/ui/Text";
import { useDeviceServices } from "../../device/DeviceServicesProvider";
import { useToast } from "../../hooks/useToast";
import { useFormatters } from "../../i18n/useFormatters";
import { createStyles } from "../../theme/createStyles";
import { spacing, type ColorName } from "../../theme/tokens";
import type { PassengerItem } from "./buildPassengerItems";

interface PassengerRowProps {
  item: PassengerItem;
  timeZone: string;
  onPress: () => unknown;
}

/** The first passenger of a stop also renders the stop's heading. */
export function PassengerRow({
  item: { passenger, seat, stopCounts },
  timeZone,
  onPress
}: PassengerRowProps) {
  const { t } = useTranslation(["boarding", "entry"]);
  const { formatTime } = useFormatters();
  const { links } = useDeviceServices();
  const { showError } = useToast();
  const styles = useStyles();
  const { contact } = passenger;

  function getSubtitleProps(): { subtitle: string; subtitleColor?: ColorName } {
    if (seat.boarding) {
      const time = formatTime(seat.boarding.boardedAt, timeZone);
      return { subtitle: t("boardedAt", { time }), subtitleColor: "success" };
    }
    if (passenger.status === "pending")
      return { subtitle: t("entry:reasons.unpaid"), subtitleColor: "danger" };
    if (contact && contact.name !== passenger.name) return { subtitle: t("bookedBy", contact) };
    return { subtitle: passenger.reference };
  }

  return (
    <>
      {stopCounts && (
        <Row style={styles.stopHeading}>
          <Text role="heading" variant="heading" flex>
            {`${formatTime(seat.stop.time, timeZone)} · ${seat.stop.name}`}
          </Text>
          <Text color="textMuted" isTabular>
            {t("stopCount", stopCounts)}
          </Text>
        </Row>
      )}
      {/* The list recycles rows, and the key keeps a pending spinner from moving to another passenger. */}
      <CheckboxRow
        key={passenger.bookingId}
        title={passenger.name || passenger.reference}
        {...getSubtitleProps()}
        isChecked={seat.boarding !== null}
        onPress={onPress}
        trailing={
          contact &&
          !seat.boarding && (
            <IconButton
              icon={Phone}
              variant="outlined"
              label={t("call", contact)}
              onPress={() => links.openUrl(`tel:${contact.phone}`).catch(showError)}
            />
          )
        }
      />
    </>
  );
}

const useStyles = createStyles(() => ({ stopHeading: { paddingTop: spacing.lg } }));

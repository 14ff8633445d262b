import { useTranslation } from "react-i18next";
import { useDeviceServices } from "../../device/DeviceServicesProvider";
import type { LocationFailure } from "../../hooks/locations/useLocationRequest";
import { Banner } from "../ui/Banner";

export function LocationFailureBanner({ failure }: { failure: LocationFailure | null }) {
  const { t } = useTranslation(["map", "common"]);
  const { links } = useDeviceServices();
  if (!failure) return null;

  const settingsAction = { label: t("common:actions.openSettings"), onPress: links.openSettings };
  return (
    <Banner
      tone="accent"
      message={t(failure === "revoked" ? "errors.LOCATION_PERMISSION_REVOKED" : `locationFailure.${failure}`)}
      action={failure === "unavailable" ? undefined : settingsAction}
    />
  );
}

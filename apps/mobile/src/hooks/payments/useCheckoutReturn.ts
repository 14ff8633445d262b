import { checkoutReturnSchema } from "@rueda/shared/schemas/payments";
import { useRouter } from "expo-router";
import { useEffect } from "react";

import { useDeviceServices } from "../../device/DeviceServicesProvider";

/** Opens the booking with its payment's result when the OS has killed the app during the checkout. */
export function useCheckoutReturn(): void {
  const { checkoutBrowser } = useDeviceServices();
  const router = useRouter();

  useEffect(() => {
    const returnUrl = checkoutBrowser.takeLaunchReturnUrl();
    if (!returnUrl) return;
    const ids = checkoutReturnSchema.safeParse(Object.fromEntries(new URL(returnUrl).searchParams)).data;
    router.navigate(ids ? `/bookings/${ids.bookingId}?paymentId=${ids.paymentId}` : "/bookings");
  }, [checkoutBrowser, router]);
}

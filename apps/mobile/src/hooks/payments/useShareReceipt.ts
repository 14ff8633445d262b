import type { Receipt } from "@rueda/shared/schemas/payments";
import { useTranslation } from "react-i18next";

import { useDeviceServices } from "../../device/DeviceServicesProvider";
import { buildReceiptHtml } from "../../documents/buildReceiptHtml";
import { useFormatters } from "../../i18n/useFormatters";
import { useToast } from "../useToast";

/** Returns `shareReceipt(receipt)`, which prints a PDF on the device and opens the share sheet. */
export function useShareReceipt() {
  const { t } = useTranslation("payments");
  const formatters = useFormatters();
  const { pdfPrinter } = useDeviceServices();
  const { showError } = useToast();

  return (receipt: Receipt) =>
    pdfPrinter
      .sharePdf({
        fileName: `${t("receipt.title")}-${receipt.receiptNo}.pdf`,
        html: buildReceiptHtml(receipt, t, formatters)
      })
      .catch(showError);
}

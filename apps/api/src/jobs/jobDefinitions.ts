import { completeAccountDeletionsJob } from "../modules/accountDeletion/index.ts";
import { deleteExpiredCredentialsJob } from "../modules/accounts/index.ts";
import { eraseExpiredAnswersJob } from "../modules/answers/index.ts";
import { announceOpenSalesJob } from "../modules/announcements/index.ts";
import { settleBankCreditsJob } from "../modules/bankStatements/index.ts";
import { deliverEmailJob } from "../modules/bookingDocuments/index.ts";
import { sendRemindersJob } from "../modules/bookings/index.ts";
import { expireBookingsJob } from "../modules/bookingWorkflows/index.ts";
import { remindPassengersJob } from "../modules/bus/index.ts";
import { deleteOldChangesJob } from "../modules/changes/index.ts";
import { closeCancelledEventBookingsJob } from "../modules/eventWorkflows/index.ts";
import { deleteExpiredReportCopiesJob } from "../modules/chat/index.ts";
import { eraseExpiredLocationsJob } from "../modules/locations/index.ts";
import { deliverPushJob } from "../modules/notifications/index.ts";
import { reconcilePaymentsJob } from "../modules/payments/index.ts";
import { deleteUnusedPhotosJob } from "../modules/photoCleanup/index.ts";
import { expireWaitlistHoldsJob } from "../modules/waitlist/index.ts";
import type { JobDefinition } from "./jobQueue.ts";

export const jobDefinitions: JobDefinition[] = [
  announceOpenSalesJob,
  completeAccountDeletionsJob,
  closeCancelledEventBookingsJob,
  deleteExpiredCredentialsJob,
  deleteOldChangesJob,
  deleteExpiredReportCopiesJob,
  deleteUnusedPhotosJob,
  deliverEmailJob,
  deliverPushJob,
  eraseExpiredAnswersJob,
  eraseExpiredLocationsJob,
  expireBookingsJob,
  expireWaitlistHoldsJob,
  reconcilePaymentsJob,
  remindPassengersJob,
  settleBankCreditsJob,
  sendRemindersJob
];

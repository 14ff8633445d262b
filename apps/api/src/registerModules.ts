import type { Dependencies } from "./dependencies.ts";
import type { App } from "./http/routing.ts";
import {
  registerAccountDeletionRoutes,
  registerDeletionPageRoutes
} from "./modules/accountDeletion/index.ts";
import { registerAuthRoutes, registerUserRoutes, type AccountHooks } from "./modules/accounts/index.ts";
import { registerAnnouncementRoutes } from "./modules/announcements/index.ts";
import { registerAnswerRoutes } from "./modules/answers/index.ts";
import { registerAppErrorRoutes } from "./modules/appErrors/index.ts";
import { registerAttendeeRoutes, registerBlockRoutes } from "./modules/attendees/index.ts";
import { registerBoardingRoutes } from "./modules/boarding/index.ts";
import { registerBankStatementRoutes } from "./modules/bankStatements/index.ts";
import { registerBookingImportRoutes } from "./modules/bookingImport/index.ts";
import {
  reassignCollaboratorBookings,
  recordHolderNameChange,
  registerBookingRoutes
} from "./modules/bookings/index.ts";
import { registerBookingLinkRoutes, registerBookingPageRoutes } from "./modules/bookingLinks/index.ts";
import { registerTransferRoutes } from "./modules/bookingTransfers/index.ts";
import {
  registerBookingChangeRoutes,
  registerBookingWorkflowRoutes
} from "./modules/bookingWorkflows/index.ts";
import { registerBroadcastRoutes, registerBusRoutes } from "./modules/bus/index.ts";
import {
  readNewAccountChanges,
  registerChangeFrames,
  registerChangeRoutes
} from "./modules/changes/index.ts";
import { registerCheckInRoutes } from "./modules/checkIn/index.ts";
import {
  canViewChatPhoto,
  registerChatFrames,
  registerChatRoutes,
  registerModerationRoutes
} from "./modules/chat/index.ts";
import { registerCollaboratorDancerRoutes } from "./modules/collaboratorDancers/index.ts";
import { registerDanceRoleRoutes } from "./modules/danceRoles/index.ts";
import { registerDataExportRoutes } from "./modules/dataExport/index.ts";
import { registerDiscountCodeRoutes } from "./modules/discountCodes/index.ts";
import { registerDoorSaleRoutes } from "./modules/doorSales/index.ts";
import { registerAppLinkRoutes, registerEventPageRoutes } from "./modules/eventPages/index.ts";
import { registerCrewRoutes, registerEventRoutes, registerInventoryRoutes } from "./modules/events/index.ts";
import {
  registerEventWorkflowRoutes,
  registerInventoryChangeRoutes
} from "./modules/eventWorkflows/index.ts";
import { deleteUserLocationShares, registerLocationRoutes } from "./modules/locations/index.ts";
import { registerNotificationRoutes } from "./modules/notifications/index.ts";
import { registerOrganiserRoutes } from "./modules/organiser/index.ts";
import {
  registerBankPaymentRoutes,
  registerCashLedgerRoutes,
  registerGatewayRoutes,
  registerPaymentRoutes,
  registerRefundRoutes
} from "./modules/payments/index.ts";
import { registerPhotoRoutes } from "./modules/photos/index.ts";
import { registerProgrammeRoutes } from "./modules/programme/index.ts";
import { registerQuestionRoutes } from "./modules/questions/index.ts";
import { registerReportRoutes } from "./modules/reports/index.ts";
import { registerVenueRoutes } from "./modules/venue/index.ts";
import { registerBulkRoomRoutes, registerRoomAssignmentRoutes } from "./modules/roomAssignments/index.ts";
import { registerWaitlistRoutes } from "./modules/waitlist/index.ts";
import { registerPageAssetRoutes } from "./pages/pageAssetRoutes.ts";

const accountHooks: AccountHooks = {
  readNewAccountChanges,
  onSignOut: deleteUserLocationShares,
  onDemotion: reassignCollaboratorBookings,
  onNameChange: recordHolderNameChange
};

export function registerModules(app: App, dependencies: Dependencies): void {
  registerChangeRoutes(app, dependencies);
  registerChangeFrames(app, dependencies);
  registerAppErrorRoutes(app, dependencies);
  registerOrganiserRoutes(app, dependencies);
  registerPhotoRoutes(app, dependencies, canViewChatPhoto);
  registerAuthRoutes(app, dependencies, accountHooks);
  registerUserRoutes(app, dependencies, accountHooks);
  registerEventRoutes(app, dependencies);
  registerInventoryRoutes(app, dependencies);
  registerCrewRoutes(app, dependencies);
  registerNotificationRoutes(app, dependencies);
  registerDiscountCodeRoutes(app, dependencies);
  registerBookingRoutes(app, dependencies);
  registerPaymentRoutes(app, dependencies);
  registerBankPaymentRoutes(app, dependencies);
  registerRefundRoutes(app, dependencies);
  registerGatewayRoutes(app, dependencies);
  registerCashLedgerRoutes(app, dependencies);
  registerAnnouncementRoutes(app, dependencies);
  registerProgrammeRoutes(app, dependencies);
  registerAttendeeRoutes(app, dependencies);
  registerBlockRoutes(app, dependencies);
  registerVenueRoutes(app, dependencies);
  registerBusRoutes(app, dependencies);
  registerBroadcastRoutes(app, dependencies);
  registerLocationRoutes(app, dependencies);
  registerCheckInRoutes(app, dependencies);
  registerBoardingRoutes(app, dependencies);
  registerDoorSaleRoutes(app, dependencies);
  registerCollaboratorDancerRoutes(app, dependencies);
  registerRoomAssignmentRoutes(app, dependencies);
  registerBulkRoomRoutes(app, dependencies);
  registerWaitlistRoutes(app, dependencies);
  registerQuestionRoutes(app, dependencies);
  registerAnswerRoutes(app, dependencies);
  registerDanceRoleRoutes(app, dependencies);
  registerChatFrames(app, dependencies);
  registerChatRoutes(app, dependencies);
  registerModerationRoutes(app, dependencies);
  registerTransferRoutes(app, dependencies);
  registerBookingLinkRoutes(app, dependencies);
  registerBookingPageRoutes(app, dependencies);
  registerBookingWorkflowRoutes(app, dependencies);
  registerBookingChangeRoutes(app, dependencies);
  registerEventWorkflowRoutes(app, dependencies);
  registerInventoryChangeRoutes(app, dependencies);
  registerAccountDeletionRoutes(app, dependencies);
  registerDataExportRoutes(app, dependencies);
  registerDeletionPageRoutes(app, dependencies);
  registerEventPageRoutes(app, dependencies);
  registerAppLinkRoutes(app, dependencies);
  registerPageAssetRoutes(app);
  registerBookingImportRoutes(app, dependencies);
  registerBankStatementRoutes(app, dependencies);
  registerReportRoutes(app, dependencies);
}

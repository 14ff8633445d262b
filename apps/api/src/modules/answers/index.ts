export { insertFirstAnswers, loadBookingAnswers, saveAnswers } from "./application/bookingAnswers.ts";
export { eraseExpiredAnswersJob } from "./application/eraseExpiredAnswers.ts";
export { registerAnswerRoutes } from "./http/answerRoutes.ts";
export { listEventAnswers } from "./infrastructure/answerViews.ts";

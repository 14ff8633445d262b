export { copyQuestions } from "./application/copyQuestions.ts";
export { registerQuestionRoutes } from "./http/questionRoutes.ts";
export { listQuestions, lockQuestions } from "./infrastructure/questionRepository.ts";
export { questions } from "./infrastructure/tables.ts";

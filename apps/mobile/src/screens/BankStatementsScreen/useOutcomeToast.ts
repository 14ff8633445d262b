import { useToast } from "../../hooks/useToast";

/** Returns a function that shows a mutation's outcome as a toast, which outlives the card that sent it. */
export function useOutcomeToast() {
  const { showToast, showError } = useToast();
  return (mutation: { unwrap(): Promise<unknown> }, successMessage: string) =>
    mutation.unwrap().then(() => showToast(successMessage), showError);
}

import { useTranslation } from "react-i18next";

import { useAddCollaboratorMutation } from "../../api/eventEditorApi";
import { useCurrentUser } from "../../hooks/accounts/useCurrentUser";
import { Banner } from "../ui/Banner";
import { Button } from "../ui/Button";
import { ErrorBanner } from "../ui/ErrorBanner";

/** Makes a staff member a collaborator of the event. Render it while `useNeedsCashAssignment` is true. */
export function CashAssignmentPrompt({ eventId }: { eventId: string }) {
  const { t } = useTranslation("payments");
  const userId = useCurrentUser().id;
  const [addCollaborator, { error }] = useAddCollaboratorMutation();

  return (
    <>
      <Banner title={t("assignment.title")} message={t("assignment.hint")} />
      <ErrorBanner error={error} />
      <Button label={t("assignment.submit")} onPress={() => addCollaborator({ eventId, userId })} />
    </>
  );
}

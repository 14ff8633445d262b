import type { PublicProfile } from "@rueda/shared/schemas/accounts";
import type { EventDetail } from "@rueda/shared/schemas/events";
import Plus from "lucide-react-native/icons/plus";
import X from "lucide-react-native/icons/x";
import { useState } from "react";
import { useTranslation } from "react-i18next";

import { useRemoveCollaboratorMutation } from "../../api/eventEditorApi";
import { ConfirmSheet } from "../../components/sheets/ConfirmSheet";
import { Avatar } from "../../components/ui/Avatar";
import { IconButton } from "../../components/ui/IconButton";
import { ListGroup } from "../../components/ui/ListGroup";
import { ListRow } from "../../components/ui/ListRow";
import { Section } from "../../components/ui/Section";
import { useSheet } from "../../hooks/sheets/useSheet";
import { AddCollaboratorSheet } from "./AddCollaboratorSheet";

export function CollaboratorsSection({ event }: { event: EventDetail }) {
  const { t } = useTranslation(["manage", "common"]);
  const addSheet = useSheet();
  const [collaboratorToRemove, setCollaboratorToRemove] = useState<PublicProfile>();
  const [removeCollaborator] = useRemoveCollaboratorMutation();

  return (
    <Section title={t("collaborators.title")} description={t("collaborators.hint")}>
      <ListGroup>
        {event.collaborators.map((collaborator) => (
          <ListRow
            key={collaborator.id}
            leading={<Avatar name={collaborator.name} photoUrl={collaborator.photoUrl} size={40} />}
            title={collaborator.name}
            subtitle={collaborator.city}
            trailing={
              <IconButton
                icon={X}
                color="textMuted"
                label={t("collaborators.remove", { name: collaborator.name })}
                onPress={() => setCollaboratorToRemove(collaborator)}
              />
            }
          />
        ))}
        <ListRow icon={Plus} title={t("collaborators.add")} hasChevron={false} onPress={addSheet.openSheet} />
      </ListGroup>
      {addSheet.sheetProps.isVisible && (
        <AddCollaboratorSheet eventId={event.id} onClose={addSheet.closeSheet} />
      )}
      {collaboratorToRemove && (
        <ConfirmSheet
          isVisible
          title={t("collaborators.remove", { name: collaboratorToRemove.name })}
          message={t("collaborators.removeMessage")}
          confirmLabel={t("common:actions.remove")}
          isDestructive
          onConfirm={() =>
            removeCollaborator({ eventId: event.id, userId: collaboratorToRemove.id }).unwrap()
          }
          onClose={() => setCollaboratorToRemove(undefined)}
        />
      )}
    </Section>
  );
}

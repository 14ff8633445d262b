import type { DanceRole } from "@rueda/shared/schemas/danceRoles";
import Hourglass from "lucide-react-native/icons/hourglass";
import { useTranslation } from "react-i18next";

import { useJoinWaitlistMutation } from "../../api/waitlistApi";
import { useRequestId } from "../../hooks/useRequestId";
import { useToast } from "../../hooks/useToast";
import { Button } from "../ui/Button";

interface JoinWaitlistButtonProps {
  roomOptionId: string;
  danceRole: DanceRole | undefined;
  isDisabled?: boolean;
  onJoined?: () => void;
}

export function JoinWaitlistButton({
  roomOptionId,
  danceRole,
  isDisabled,
  onJoined
}: JoinWaitlistButtonProps) {
  const { t } = useTranslation("changes");
  const { showError } = useToast();
  const [joinWaitlist] = useJoinWaitlistMutation();
  const id = useRequestId();

  return (
    <Button
      label={t("waitlist.join")}
      icon={Hourglass}
      variant="secondary"
      isCompact
      isDisabled={isDisabled}
      onPress={() => joinWaitlist({ id, roomOptionId, danceRole }).unwrap().then(onJoined, showError)}
    />
  );
}

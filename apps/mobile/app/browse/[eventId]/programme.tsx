import { useLocalSearchParams } from "expo-router";

import { ProgrammePreviewScreen } from "../../../src/screens/ProgrammePreviewScreen/ProgrammePreviewScreen";

export default function SignedOutProgrammeRoute() {
  const { eventId } = useLocalSearchParams<{ eventId: string }>();
  return <ProgrammePreviewScreen eventId={eventId} />;
}

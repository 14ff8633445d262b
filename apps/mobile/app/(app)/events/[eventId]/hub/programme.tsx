import { useHubEventId } from "../../../../../src/navigation/useHubEventId";
import { ProgrammeScreen } from "../../../../../src/screens/ProgrammeScreen/ProgrammeScreen";

export default function HubProgrammeRoute() {
  return <ProgrammeScreen eventId={useHubEventId()} variant="embedded" />;
}

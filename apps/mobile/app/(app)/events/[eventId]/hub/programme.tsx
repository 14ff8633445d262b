import { useHubEventId } from "../../../../../src/screens/HubScreen/useHubEventId";
import { ProgrammeScreen } from "../../../../../src/screens/ProgrammeScreen/ProgrammeScreen";

export default function HubProgrammeRoute() {
  return <ProgrammeScreen eventId={useHubEventId()} variant="embedded" />;
}

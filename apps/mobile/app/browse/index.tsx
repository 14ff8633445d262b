export { SignedOutEventsScreen as default } from "../../src/screens/EventsScreen/SignedOutEventsScreen";

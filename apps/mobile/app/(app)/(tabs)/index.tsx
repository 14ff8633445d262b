export { EventsScreen as default } from "../../../src/screens/EventsScreen/EventsScreen";

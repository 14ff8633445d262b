export { NewEventScreen as default } from "../../../../src/screens/EventFormScreen/NewEventScreen";

export { InboxScreen as default } from "../../../src/screens/InboxScreen/InboxScreen";

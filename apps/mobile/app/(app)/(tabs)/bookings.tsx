export { MyBookingsScreen as default } from "../../../src/screens/MyBookingsScreen/MyBookingsScreen";

export { BlockedUsersScreen as default } from "../../src/screens/BlockedUsersScreen/BlockedUsersScreen";

export { UsersScreen as default } from "../../../src/screens/UsersScreen/UsersScreen";

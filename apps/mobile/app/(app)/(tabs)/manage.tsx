export { ManageScreen as default } from "../../../src/screens/ManageScreen/ManageScreen";

export { OrganiserSettingsScreen as default } from "../../../src/screens/OrganiserSettingsScreen/OrganiserSettingsScreen";

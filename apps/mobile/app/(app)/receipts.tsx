export { MyReceiptsScreen as default } from "../../src/screens/MyReceiptsScreen/MyReceiptsScreen";

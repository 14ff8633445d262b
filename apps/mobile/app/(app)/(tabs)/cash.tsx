export { CashScreen as default } from "../../../src/screens/CashScreen/CashScreen";

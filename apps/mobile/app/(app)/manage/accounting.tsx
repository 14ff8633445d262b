export { AccountingExportScreen as default } from "../../../src/screens/AccountingExportScreen/AccountingExportScreen";

export { BankStatementsScreen as default } from "../../../src/screens/BankStatementsScreen/BankStatementsScreen";

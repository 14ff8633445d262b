import { CreditList } from "./CreditList";
import { StatementReview } from "./StatementReview";
import { useStatementImport } from "./useStatementImport";

/** The preview replaces the list, so that the button that opens the file picker costs no navigation. */
export function BankStatementsScreen() {
  const statementImport = useStatementImport();

  if (statementImport.fileName !== undefined) return <StatementReview statementImport={statementImport} />;
  return <CreditList onImport={statementImport.chooseFile} />;
}

import type { StatementColumn } from "@rueda/shared/schemas/bankStatements";

import { splitLabels, type TableFormat } from "../../tableImport/index.ts";
import { MAX_MOVEMENT_COUNT } from "./movement.ts";

/** The columns that form a movement's description, in order. */
export const textColumns = ["description", "details", "notes", "payer", "reference"] as const;

export const statementFormat: TableFormat<StatementColumn> = {
  maxRowCount: MAX_MOVEMENT_COUNT,

  labelsByColumn: {
    date: splitLabels(
      "fecha operacion, fecha de operacion, fecha de la operacion, fecha oper, f operacion, f operativa, f oper",
      "fecha, fecha ctble, fecha contable, f contable, fecha movimiento, fecha del movimiento",
      "date, transaction date, booking date, completed date, data, data operacio, datum, buchungstag"
    ),
    valueDate: splitLabels("fecha valor, fecha de valor, f valor, value date, data valor, date de valeur"),
    description: splitLabels(
      "concepto, descripcion, description, concepte, libelle, verwendungszweck, descrizione, causale, descricao"
    ),
    details: splitLabels("concepto ampliado, mas datos, detalle, detalles, informacion adicional, details"),
    notes: splitLabels("observaciones, comentario, comentarios, notas, notes"),
    payer: splitLabels(
      "ordenante, remitente, beneficiario ordenante, ordenante beneficiario, nombre, payer, name"
    ),
    reference: splitLabels("movimiento, referencia, referencia 1, reference, payment reference"),
    amount: splitLabels(
      "importe, importe eur, importe en euros, cantidad, amount, import, montant, betrag, importo, montante"
    ),
    debit: splitLabels("cargo, cargos, debe, gasto, gastos, debito, debit, paid out"),
    credit: splitLabels("abono, abonos, haber, ingreso, ingresos, credito, credit, paid in"),
    direction: splitLabels("d h, debe haber, cargo abono, signo, debit credit"),
    balance: splitLabels("saldo, saldo eur, saldo disponible, saldo posterior, disponible, balance, solde"),
    currency: splitLabels("divisa, moneda, currency, devise, wahrung, moeda")
  },

  listMissingColumns(presentColumns) {
    const alternatives = [["date", "valueDate"], textColumns, ["amount", "credit"]] as const;
    return alternatives
      .filter((columns) => !columns.some((column) => presentColumns.has(column)))
      .map(([column]) => column);
  }
};

import type { BookingStatus } from "@rueda/shared/schemas/bookings";
import type { RoomType } from "@rueda/shared/schemas/events";
import type { ExportTableName } from "@rueda/shared/schemas/exports";
import type { Language } from "@rueda/shared/schemas/fields";
import type { RecordedMethod, RefundEntryKind } from "@rueda/shared/schemas/payments";

import type { ColumnName } from "./exportColumns.ts";

type Translations = [en: string, es: string, fr: string, de: string, it: string, pt: string];
type Term = BookingStatus | RoomType | RecordedMethod | RefundEntryKind | "succeeded" | "voided";

export type SheetName = ExportTableName | "accounting" | "totals";

const languageIndexes = { en: 0, es: 1, fr: 2, de: 3, it: 4, pt: 5 } as const;

const sheetNames: Record<SheetName, Translations> = {
  accounting: ["Entries", "Movimientos", "Écritures", "Vorgänge", "Movimenti", "Movimentos"],
  totals: [
    "Totals by method",
    "Totales por forma de pago",
    "Totaux par moyen",
    "Summen je Zahlungsart",
    "Totali per metodo",
    "Totais por método"
  ],
  bookings: ["Bookings", "Reservas", "Réservations", "Buchungen", "Prenotazioni", "Reservas"],
  payments: ["Payments", "Pagos", "Paiements", "Zahlungen", "Pagamenti", "Pagamentos"],
  "rooming-list": ["Rooming list", "Habitaciones", "Chambres", "Zimmerliste", "Camere", "Quartos"],
  extras: ["Extras", "Extras", "Extras", "Extras", "Extra", "Extras"],
  passengers: ["Passengers", "Pasajeros", "Passagers", "Fahrgäste", "Passeggeri", "Passageiros"],
  "door-list": ["Door list", "Lista de puerta", "Entrées", "Einlassliste", "Ingressi", "Lista de entrada"]
};

const openingBalanceTexts: Translations = [
  "Opening balance",
  "Saldo inicial",
  "Solde initial",
  "Anfangssaldo",
  "Saldo iniziale",
  "Saldo inicial"
];

const headers: Record<ColumnName, Translations> = {
  reference: ["Reference", "Referencia", "Référence", "Referenz", "Riferimento", "Referência"],
  name: ["Name", "Nombre", "Nom", "Name", "Nome", "Nome"],
  email: ["E-mail", "Correo", "E-mail", "E-Mail", "E-mail", "E-mail"],
  phone: ["Phone", "Teléfono", "Téléphone", "Telefon", "Telefono", "Telefone"],
  city: ["City", "Ciudad", "Ville", "Stadt", "Città", "Cidade"],
  status: ["Status", "Estado", "Statut", "Status", "Stato", "Estado"],
  roomType: ["Accommodation", "Alojamiento", "Hébergement", "Unterkunft", "Alloggio", "Alojamento"],
  roomNumber: ["Room", "Habitación", "Chambre", "Zimmer", "Camera", "Quarto"],
  roommateName: ["Roommate", "Comparte con", "Partage avec", "Zimmer mit", "In camera con", "Partilha com"],
  requestedRoommateName: [
    "Requested roommate",
    "Pide compartir con",
    "Souhaite partager avec",
    "Zimmerwunsch mit",
    "Chiede di stare con",
    "Pede para partilhar com"
  ],
  extras: ["Extras", "Extras", "Extras", "Extras", "Extra", "Extras"],
  method: ["Payment method", "Forma de pago", "Paiement", "Zahlungsart", "Pagamento", "Pagamento"],
  collaboratorName: [
    "Collaborator",
    "Colaborador",
    "Collaborateur",
    "Partner",
    "Collaboratore",
    "Colaborador"
  ],
  discount: ["Discount", "Descuento", "Remise", "Rabatt", "Sconto", "Desconto"],
  total: ["Total", "Total", "Total", "Gesamt", "Totale", "Total"],
  paid: ["Paid", "Pagado", "Payé", "Gezahlt", "Pagato", "Pago"],
  refunded: ["Refunded", "Reembolsado", "Remboursé", "Erstattet", "Rimborsato", "Reembolsado"],
  retained: ["Retained", "Retenido", "Retenu", "Einbehalten", "Trattenuto", "Retido"],
  outstanding: ["Outstanding", "Por cobrar", "Reste à payer", "Offen", "Da incassare", "Por receber"],
  refundDue: ["To refund", "Por reembolsar", "À rembourser", "Zu erstatten", "Da rimborsare", "Por devolver"],
  overdue: ["Overdue", "Vencido", "En retard", "Überfällig", "Scaduto", "Em atraso"],
  overdueDays: [
    "Days late",
    "Días de retraso",
    "Jours de retard",
    "Tage überfällig",
    "Giorni di ritardo",
    "Dias de atraso"
  ],
  nextDueDate: ["Next due date", "Vencimiento", "Échéance", "Fällig am", "Scadenza", "Vencimento"],
  bookedAt: ["Booked", "Reservada el", "Réservée le", "Gebucht am", "Prenotata il", "Reservada em"],
  checkedInAt: ["Checked in", "Entrada", "Entrée", "Check-in", "Ingresso", "Entrada"],
  recordedAt: ["Date", "Fecha", "Date", "Datum", "Data", "Data"],
  receiptNo: ["Receipt", "Recibo", "Reçu", "Beleg", "Ricevuta", "Recibo"],
  state: ["Type", "Tipo", "Type", "Art", "Tipo", "Tipo"],
  amount: ["Amount", "Importe", "Montant", "Betrag", "Importo", "Valor"],
  netAmount: ["Collected", "Cobrado", "Encaissé", "Eingenommen", "Incassato", "Recebido"],
  note: ["Note", "Nota", "Note", "Notiz", "Nota", "Nota"],
  extra: ["Extra", "Extra", "Extra", "Extra", "Extra", "Extra"],
  size: ["Size", "Talla", "Taille", "Größe", "Taglia", "Tamanho"],
  quantity: ["Quantity", "Cantidad", "Quantité", "Anzahl", "Quantità", "Quantidade"],
  optionName: ["Option", "Opción", "Formule", "Option", "Opzione", "Opção"],
  paymentReference: [
    "Payment reference",
    "Concepto de pago",
    "Référence de paiement",
    "Verwendungszweck",
    "Causale",
    "Referência de pagamento"
  ],
  discountCode: ["Code", "Código", "Code", "Code", "Codice", "Código"],
  codeDiscount: [
    "Code discount",
    "Descuento del código",
    "Remise du code",
    "Code-Rabatt",
    "Sconto del codice",
    "Desconto do código"
  ],
  referrerName: [
    "Referred by",
    "Recomendado por",
    "Recommandé par",
    "Vermittelt von",
    "Segnalato da",
    "Indicado por"
  ],
  bookerName: ["Booked by", "Reservada por", "Réservée par", "Gebucht von", "Prenotata da", "Reservada por"],
  busSeats: ["Bus", "Autobús", "Bus", "Bus", "Autobus", "Autocarro"],
  routeName: ["Route", "Ruta", "Trajet", "Route", "Tratta", "Percurso"],
  stopName: ["Stop", "Parada", "Arrêt", "Haltestelle", "Fermata", "Paragem"],
  departureAt: ["Departure", "Salida", "Départ", "Abfahrt", "Partenza", "Partida"],
  boardedAt: ["Boarded", "Subida", "Montée", "Eingestiegen", "Salita", "Embarque"],
  bedExtras: [
    "Room extras",
    "Extras de habitación",
    "Extras de chambre",
    "Zimmer-Extras",
    "Extra della camera",
    "Extras do quarto"
  ],
  openingBalance: openingBalanceTexts,
  beneficiaryName: ["On behalf of", "En nombre de", "Pour le compte de", "Für", "Per conto di", "Em nome de"],
  valueDate: ["Value date", "Fecha valor", "Date de valeur", "Wertstellung", "Data valuta", "Data-valor"],
  eventName: ["Event", "Evento", "Événement", "Event", "Evento", "Evento"],
  vatPercent: ["VAT %", "% IVA", "TVA %", "MwSt. %", "IVA %", "IVA %"],
  vat: ["VAT included", "IVA incluido", "TVA incluse", "Enthaltene MwSt.", "IVA inclusa", "IVA incluído"],
  confirmedQuantity: ["Confirmed", "Confirmados", "Confirmés", "Bestätigt", "Confermati", "Confirmados"]
};

const terms: Record<string, Translations> = {
  pending: ["Pending", "Pendiente", "En attente", "Ausstehend", "In attesa", "Pendente"],
  confirmed: ["Confirmed", "Confirmada", "Confirmée", "Bestätigt", "Confermata", "Confirmada"],
  paid: ["Paid", "Pagada", "Payée", "Bezahlt", "Pagata", "Paga"],
  cancelled: ["Cancelled", "Cancelada", "Annulée", "Storniert", "Annullata", "Cancelada"],
  expired: ["Expired", "Caducada", "Expirée", "Abgelaufen", "Scaduta", "Expirada"],
  single: ["Single", "Individual", "Individuelle", "Einzelzimmer", "Singola", "Individual"],
  shared_double: ["Shared double", "Doble", "Double", "Doppelzimmer", "Doppia", "Duplo"],
  pass: ["Pass only", "Solo pase", "Pass seul", "Nur Pass", "Solo pass", "Só passe"],
  card: ["Card", "Tarjeta", "Carte", "Karte", "Carta", "Cartão"],
  cash: ["Cash", "Efectivo", "Espèces", "Bar", "Contanti", "Dinheiro"],
  bank_transfer: ["Bank transfer", "Transferencia", "Virement", "Überweisung", "Bonifico", "Transferência"],
  bizum: ["Bizum", "Bizum", "Bizum", "Bizum", "Bizum", "Bizum"],
  opening_balance: openingBalanceTexts,
  succeeded: ["Payment", "Pago", "Paiement", "Zahlung", "Pagamento", "Pagamento"],
  voided: ["Void", "Anulado", "Annulé", "Storniert", "Stornato", "Anulado"],
  retained: ["Retained", "Retenido", "Retenu", "Einbehalten", "Trattenuto", "Retido"],
  refund: ["Refund", "Reembolso", "Remboursement", "Erstattung", "Rimborso", "Reembolso"]
} satisfies Record<Term, Translations>;

export function translateSheetName(sheetName: SheetName, language: Language): string {
  return sheetNames[sheetName][languageIndexes[language]];
}

export function translateHeader(columnName: ColumnName, language: Language): string {
  return headers[columnName][languageIndexes[language]];
}

export function translateTerm(term: string, language: Language): string {
  return terms[term]?.[languageIndexes[language]] ?? term;
}

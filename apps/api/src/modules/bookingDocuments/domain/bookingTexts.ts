import type { Language } from "@rueda/shared/schemas/fields";

const en = {
  title: (reference: string) => `Booking ${reference}`,
  name: "Name",
  dates: "Dates",
  venue: "Where",
  status: "Status",
  statuses: {
    pending: "Awaiting payment",
    confirmed: "Confirmed",
    paid: "Paid",
    cancelled: "Cancelled",
    expired: "Expired"
  },
  roomTypes: {
    single: "Single room",
    shared_double: "Shared room",
    pass: "Pass only"
  },
  busSeat: (routeName: string) => `Bus: ${routeName}`,
  discount: "Discount",
  total: "Total",
  paid: "Paid",
  refunded: "Refunded",
  retained: "Kept by the organisers",
  refundDue: "To be refunded",
  outstanding: "Left to pay"
};

export const bookingTexts: Record<Language, typeof en> = {
  en,
  es: {
    title: (reference) => `Reserva ${reference}`,
    name: "Nombre",
    dates: "Fechas",
    venue: "Lugar",
    status: "Estado",
    statuses: {
      pending: "Pendiente de pago",
      confirmed: "Confirmada",
      paid: "Pagada",
      cancelled: "Cancelada",
      expired: "Caducada"
    },
    roomTypes: {
      single: "Habitación individual",
      shared_double: "Habitación compartida",
      pass: "Solo pase"
    },
    busSeat: (routeName) => `Autobús: ${routeName}`,
    discount: "Descuento",
    total: "Total",
    paid: "Pagado",
    refunded: "Reembolsado",
    retained: "Retenido por la organización",
    refundDue: "Pendiente de reembolso",
    outstanding: "Falta por pagar"
  },
  fr: {
    title: (reference) => `Réservation ${reference}`,
    name: "Nom",
    dates: "Dates",
    venue: "Lieu",
    status: "Statut",
    statuses: {
      pending: "En attente de paiement",
      confirmed: "Confirmée",
      paid: "Payée",
      cancelled: "Annulée",
      expired: "Expirée"
    },
    roomTypes: {
      single: "Chambre individuelle",
      shared_double: "Chambre partagée",
      pass: "Pass seul"
    },
    busSeat: (routeName) => `Bus : ${routeName}`,
    discount: "Réduction",
    total: "Total",
    paid: "Payé",
    refunded: "Remboursé",
    retained: "Retenu par l’organisation",
    refundDue: "À rembourser",
    outstanding: "Reste à payer"
  },
  de: {
    title: (reference) => `Buchung ${reference}`,
    name: "Name",
    dates: "Termin",
    venue: "Ort",
    status: "Status",
    statuses: {
      pending: "Zahlung ausstehend",
      confirmed: "Bestätigt",
      paid: "Bezahlt",
      cancelled: "Storniert",
      expired: "Abgelaufen"
    },
    roomTypes: {
      single: "Einzelzimmer",
      shared_double: "Geteiltes Zimmer",
      pass: "Nur Pass"
    },
    busSeat: (routeName) => `Bus: ${routeName}`,
    discount: "Rabatt",
    total: "Gesamt",
    paid: "Bezahlt",
    refunded: "Erstattet",
    retained: "Vom Veranstalter einbehalten",
    refundDue: "Noch zu erstatten",
    outstanding: "Noch zu zahlen"
  },
  it: {
    title: (reference) => `Prenotazione ${reference}`,
    name: "Nome",
    dates: "Date",
    venue: "Luogo",
    status: "Stato",
    statuses: {
      pending: "In attesa di pagamento",
      confirmed: "Confermata",
      paid: "Pagata",
      cancelled: "Annullata",
      expired: "Scaduta"
    },
    roomTypes: {
      single: "Camera singola",
      shared_double: "Camera condivisa",
      pass: "Solo pass"
    },
    busSeat: (routeName) => `Pullman: ${routeName}`,
    discount: "Sconto",
    total: "Totale",
    paid: "Pagato",
    refunded: "Rimborsato",
    retained: "Trattenuto dall’organizzazione",
    refundDue: "Da rimborsare",
    outstanding: "Da pagare"
  },
  pt: {
    title: (reference) => `Reserva ${reference}`,
    name: "Nome",
    dates: "Datas",
    venue: "Local",
    status: "Estado",
    statuses: {
      pending: "A aguardar pagamento",
      confirmed: "Confirmada",
      paid: "Paga",
      cancelled: "Cancelada",
      expired: "Expirada"
    },
    roomTypes: {
      single: "Quarto individual",
      shared_double: "Quarto partilhado",
      pass: "Só passe"
    },
    busSeat: (routeName) => `Autocarro: ${routeName}`,
    discount: "Desconto",
    total: "Total",
    paid: "Pago",
    refunded: "Reembolsado",
    retained: "Retido pela organização",
    refundDue: "A reembolsar",
    outstanding: "Falta pagar"
  }
};

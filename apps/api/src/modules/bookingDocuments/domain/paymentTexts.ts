import type { Language } from "@rueda/shared/schemas/fields";

const en = {
  title: "How to pay",
  firstPayment: (amount: string, deadline: string) =>
    `Pay ${amount} by ${deadline}, or the place is released.`,
  nextPayment: (amount: string, date: string) => `The next payment is ${amount}, due on ${date}.`,
  overduePayment: (amount: string) => `${amount} is overdue. Please pay it now.`,
  methods: {
    card: "Card",
    cash: "Cash",
    bank_transfer: "Bank transfer",
    bizum: "Bizum",
    opening_balance: "Paid earlier"
  },
  accountHolder: "Account holder",
  phone: "Phone",
  reference: "Reference",
  referenceHint: "Include the reference, so that we know whose payment it is.",
  collector: "Hand it to",
  card: "In the Rueda app, under My bookings.",
  cardAfterClaim: "In the Rueda app, once the booking is in the dancer's own account.",
  noMethod: (phone: string) => `Ask the organisers on WhatsApp: ${phone}`,
  instalments: "Instalments left"
};

export const paymentTexts: Record<Language, typeof en> = {
  en,
  es: {
    title: "Cómo pagar",
    firstPayment: (amount, deadline) => `Paga ${amount} antes del ${deadline} o la plaza quedará libre.`,
    nextPayment: (amount, date) => `El próximo plazo es de ${amount} y vence el ${date}.`,
    overduePayment: (amount) => `Hay ${amount} vencidos. Págalos cuanto antes.`,
    methods: {
      card: "Tarjeta",
      cash: "Efectivo",
      bank_transfer: "Transferencia",
      bizum: "Bizum",
      opening_balance: "Pagado anteriormente"
    },
    accountHolder: "Titular",
    phone: "Teléfono",
    reference: "Concepto",
    referenceHint: "Escribe el concepto tal cual, para que sepamos de quién es el pago.",
    collector: "Entrégalo a",
    card: "En la app Rueda, en Mis reservas.",
    cardAfterClaim: "En la app Rueda, cuando la reserva esté en la cuenta de su titular.",
    noMethod: (phone) => `Pregunta a la organización por WhatsApp: ${phone}`,
    instalments: "Plazos pendientes"
  },
  fr: {
    title: "Comment payer",
    firstPayment: (amount, deadline) => `Paie ${amount} avant le ${deadline}, sinon la place sera libérée.`,
    nextPayment: (amount, date) => `Le prochain versement est de ${amount}, dû le ${date}.`,
    overduePayment: (amount) => `${amount} sont en retard. Merci de payer dès que possible.`,
    methods: {
      card: "Carte",
      cash: "Espèces",
      bank_transfer: "Virement",
      bizum: "Bizum",
      opening_balance: "Payé auparavant"
    },
    accountHolder: "Titulaire",
    phone: "Téléphone",
    reference: "Référence",
    referenceHint: "Indique la référence pour que nous sachions de qui vient le paiement.",
    collector: "À remettre à",
    card: "Dans l’appli Rueda, sous Mes réservations.",
    cardAfterClaim: "Dans l’appli Rueda, une fois la réservation ajoutée au compte de son titulaire.",
    noMethod: (phone) => `Demande à l’organisation sur WhatsApp : ${phone}`,
    instalments: "Versements restants"
  },
  de: {
    title: "So bezahlst du",
    firstPayment: (amount, deadline) => `Zahle ${amount} bis ${deadline}, sonst wird der Platz freigegeben.`,
    nextPayment: (amount, date) => `Die nächste Rate von ${amount} ist am ${date} fällig.`,
    overduePayment: (amount) => `${amount} sind überfällig. Bitte zahle so bald wie möglich.`,
    methods: {
      card: "Karte",
      cash: "Bar",
      bank_transfer: "Überweisung",
      bizum: "Bizum",
      opening_balance: "Früher bezahlt"
    },
    accountHolder: "Empfänger",
    phone: "Telefon",
    reference: "Verwendungszweck",
    referenceHint: "Gib den Verwendungszweck an, damit wir die Zahlung zuordnen können.",
    collector: "Abgeben bei",
    card: "In der Rueda-App unter Meine Buchungen.",
    cardAfterClaim: "In der Rueda-App, sobald die Buchung ins eigene Konto übernommen ist.",
    noMethod: (phone) => `Frag das Team per WhatsApp: ${phone}`,
    instalments: "Offene Raten"
  },
  it: {
    title: "Come pagare",
    firstPayment: (amount, deadline) =>
      `Paga ${amount} entro il giorno ${deadline}, altrimenti il posto verrà liberato.`,
    nextPayment: (amount, date) => `La prossima rata è di ${amount} e scade il giorno ${date}.`,
    overduePayment: (amount) => `Ci sono ${amount} scaduti. Pagali al più presto.`,
    methods: {
      card: "Carta",
      cash: "Contanti",
      bank_transfer: "Bonifico",
      bizum: "Bizum",
      opening_balance: "Pagato in precedenza"
    },
    accountHolder: "Intestatario",
    phone: "Telefono",
    reference: "Causale",
    referenceHint: "Indica la causale, così sappiamo di chi è il pagamento.",
    collector: "Consegnali a",
    card: "Nell’app Rueda, in Le mie prenotazioni.",
    cardAfterClaim: "Nell’app Rueda, quando la prenotazione è nell’account del suo titolare.",
    noMethod: (phone) => `Chiedi all’organizzazione su WhatsApp: ${phone}`,
    instalments: "Rate rimanenti"
  },
  pt: {
    title: "Como pagar",
    firstPayment: (amount, deadline) => `Paga ${amount} até ${deadline}, senão o lugar fica livre.`,
    nextPayment: (amount, date) => `A próxima prestação é de ${amount} e vence a ${date}.`,
    overduePayment: (amount) => `Há ${amount} em atraso. Paga assim que puderes.`,
    methods: {
      card: "Cartão",
      cash: "Dinheiro",
      bank_transfer: "Transferência",
      bizum: "Bizum",
      opening_balance: "Pago anteriormente"
    },
    accountHolder: "Titular",
    phone: "Telefone",
    reference: "Referência",
    referenceHint: "Indica a referência, para sabermos de quem é o pagamento.",
    collector: "Entrega a",
    card: "Na app Rueda, em As minhas reservas.",
    cardAfterClaim: "Na app Rueda, quando a reserva estiver na conta do seu titular.",
    noMethod: (phone) => `Pergunta à organização por WhatsApp: ${phone}`,
    instalments: "Prestações em falta"
  }
};

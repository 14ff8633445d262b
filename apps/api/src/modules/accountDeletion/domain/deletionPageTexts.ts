import type { ErrorBody } from "@rueda/shared/errors";
import type { Language } from "@rueda/shared/schemas/fields";
import { REPORT_COPY_RETENTION_DAYS } from "@rueda/shared/schemas/moderation";

const englishTexts = {
  title: "Delete your account",
  introduction: "This can't be undone. You can also do it in the app, under Profile.",
  erasedData: "Your profile, photos, messages and shared locations are erased.",
  reportCopies: `If one of your messages has been reported, staff keep a copy until they resolve the report, for ${REPORT_COPY_RETENTION_DAYS} days at most.`,
  bookings:
    "Unpaid bookings are cancelled. An upcoming booking with money on it loses its QR code and becomes a cancellation request. Nothing is refunded automatically.",
  retainedData:
    "The organiser keeps your name and phone number until your bookings are settled, and keeps payments and receipts as accounting records.",
  email: "E-mail",
  password: "Password",
  passwordHint: "Forgot it? Choose a new one on the app's sign-in screen.",
  confirmation: "I want to delete my account for good",
  submit: "Delete my account",
  deletedTitle: "Your account was deleted",
  invalidForm: "Enter your e-mail and password, and tick the box.",
  invalidCredentials: "The e-mail or password is incorrect.",
  lastStaffAccount: "This is the only staff account. Give someone else the staff role first.",
  failure: "We couldn't delete your account just now. Try again.",
  formatLockout: (minutes: number) => `Too many wrong passwords. Try again in ${minutes} min.`
};
type DeletionPageTexts = typeof englishTexts;

export const deletionPageTexts: Record<Language, DeletionPageTexts> = {
  en: englishTexts,
  es: {
    title: "Elimina tu cuenta",
    introduction: "No se puede deshacer. También puedes hacerlo en la app, en Perfil.",
    erasedData: "Se borran tu perfil, tus fotos, tus mensajes y tus ubicaciones compartidas.",
    reportCopies: `Si han denunciado un mensaje tuyo, el equipo conserva una copia hasta resolver la denuncia, ${REPORT_COPY_RETENTION_DAYS} días como máximo.`,
    bookings:
      "Las reservas sin pagar se cancelan. Una reserva próxima con algún pago pierde su código QR y pasa a ser una solicitud de cancelación. No se reembolsa nada automáticamente.",
    retainedData:
      "La organización conserva tu nombre y tu teléfono hasta liquidar tus reservas, y guarda los pagos y recibos como registros contables.",
    email: "Correo electrónico",
    password: "Contraseña",
    passwordHint: "¿La has olvidado? Elige otra en la pantalla de inicio de sesión de la app.",
    confirmation: "Quiero eliminar mi cuenta para siempre",
    submit: "Eliminar mi cuenta",
    deletedTitle: "Tu cuenta se ha eliminado",
    invalidForm: "Escribe tu correo y tu contraseña, y marca la casilla.",
    invalidCredentials: "El correo o la contraseña no son correctos.",
    lastStaffAccount: "Esta es la única cuenta del equipo. Da antes ese rol a otra persona.",
    failure: "No hemos podido eliminar tu cuenta ahora. Inténtalo de nuevo.",
    formatLockout: (minutes) => `Demasiadas contraseñas incorrectas. Inténtalo de nuevo en ${minutes} min.`
  },
  fr: {
    title: "Supprime ton compte",
    introduction: "C'est irréversible. Tu peux aussi le faire dans l'appli, sous Profil.",
    erasedData: "Ton profil, tes photos, tes messages et tes positions partagées sont effacés.",
    reportCopies: `Si l'un de tes messages a été signalé, l'équipe en garde une copie jusqu'au traitement du signalement, ${REPORT_COPY_RETENTION_DAYS} jours au plus.`,
    bookings:
      "Les réservations non payées sont annulées. Une réservation à venir avec un paiement perd son code QR et devient une demande d'annulation. Rien n'est remboursé automatiquement.",
    retainedData:
      "L'organisation garde ton nom et ton téléphone jusqu'au règlement de tes réservations, et conserve les paiements et reçus comme pièces comptables.",
    email: "E-mail",
    password: "Mot de passe",
    passwordHint: "Oublié ? Choisis-en un nouveau sur l'écran de connexion de l'appli.",
    confirmation: "Je veux supprimer mon compte définitivement",
    submit: "Supprimer mon compte",
    deletedTitle: "Ton compte a été supprimé",
    invalidForm: "Saisis ton e-mail et ton mot de passe, puis coche la case.",
    invalidCredentials: "L'e-mail ou le mot de passe est incorrect.",
    lastStaffAccount: "C'est le seul compte de l'équipe. Donne d'abord ce rôle à quelqu'un d'autre.",
    failure: "Impossible de supprimer ton compte pour l'instant. Réessaie.",
    formatLockout: (minutes) => `Trop de mots de passe incorrects. Réessaie dans ${minutes} min.`
  },
  de: {
    title: "Lösche dein Konto",
    introduction: "Das lässt sich nicht rückgängig machen. Es geht auch in der App, unter Profil.",
    erasedData: "Dein Profil, deine Fotos, Nachrichten und geteilten Standorte werden gelöscht.",
    reportCopies: `Wurde eine deiner Nachrichten gemeldet, behält das Team eine Kopie, bis die Meldung geklärt ist, höchstens ${REPORT_COPY_RETENTION_DAYS} Tage.`,
    bookings:
      "Unbezahlte Buchungen werden storniert. Eine anstehende Buchung mit Zahlung verliert ihren QR-Code und wird zur Stornoanfrage. Nichts wird automatisch erstattet.",
    retainedData:
      "Der Veranstalter behält deinen Namen und deine Telefonnummer, bis deine Buchungen abgerechnet sind, und bewahrt Zahlungen und Quittungen für die Buchhaltung auf.",
    email: "E-Mail",
    password: "Passwort",
    passwordHint: "Vergessen? Wähle auf der Anmeldeseite der App ein neues.",
    confirmation: "Ich möchte mein Konto endgültig löschen",
    submit: "Mein Konto löschen",
    deletedTitle: "Dein Konto wurde gelöscht",
    invalidForm: "Gib E-Mail und Passwort ein und setze das Häkchen.",
    invalidCredentials: "E-Mail oder Passwort ist falsch.",
    lastStaffAccount: "Das ist das einzige Team-Konto. Gib zuerst jemand anderem diese Rolle.",
    failure: "Dein Konto ließ sich gerade nicht löschen. Versuch es noch einmal.",
    formatLockout: (minutes) => `Zu viele falsche Passwörter. Versuch es in ${minutes} Min. erneut.`
  },
  it: {
    title: "Elimina il tuo account",
    introduction: "Non si può annullare. Puoi farlo anche nell'app, in Profilo.",
    erasedData: "Profilo, foto, messaggi e posizioni condivise vengono cancellati.",
    reportCopies: `Se un tuo messaggio è stato segnalato, lo staff ne conserva una copia finché non esamina la segnalazione, al massimo per ${REPORT_COPY_RETENTION_DAYS} giorni.`,
    bookings:
      "Le prenotazioni non pagate vengono annullate. Una prenotazione futura con un pagamento perde il codice QR e diventa una richiesta di annullamento. Nulla viene rimborsato in automatico.",
    retainedData:
      "L'organizzazione conserva il tuo nome e il tuo telefono finché le prenotazioni non sono chiuse, e tiene pagamenti e ricevute come documenti contabili.",
    email: "E-mail",
    password: "Password",
    passwordHint: "L'hai dimenticata? Scegline una nuova nella schermata di accesso dell'app.",
    confirmation: "Voglio eliminare il mio account per sempre",
    submit: "Elimina il mio account",
    deletedTitle: "Il tuo account è stato eliminato",
    invalidForm: "Inserisci e-mail e password e spunta la casella.",
    invalidCredentials: "L'e-mail o la password non è corretta.",
    lastStaffAccount: "Questo è l'unico account dello staff. Assegna prima il ruolo a un'altra persona.",
    failure: "Non siamo riusciti a eliminare il tuo account. Riprova.",
    formatLockout: (minutes) => `Troppe password errate. Riprova tra ${minutes} min.`
  },
  pt: {
    title: "Elimina a tua conta",
    introduction: "Não é possível anular. Também podes fazê-lo na app, em Perfil.",
    erasedData: "O teu perfil, fotos, mensagens e localizações partilhadas são apagados.",
    reportCopies: `Se uma mensagem tua foi denunciada, a equipa guarda uma cópia até resolver a denúncia, no máximo ${REPORT_COPY_RETENTION_DAYS} dias.`,
    bookings:
      "As reservas por pagar são canceladas. Uma reserva futura com algum pagamento perde o código QR e passa a pedido de cancelamento. Nada é reembolsado automaticamente.",
    retainedData:
      "A organização guarda o teu nome e telefone até as tuas reservas estarem liquidadas, e conserva pagamentos e recibos como registos contabilísticos.",
    email: "E-mail",
    password: "Palavra-passe",
    passwordHint: "Esqueceste-te? Escolhe outra no ecrã de início de sessão da app.",
    confirmation: "Quero eliminar a minha conta para sempre",
    submit: "Eliminar a minha conta",
    deletedTitle: "A tua conta foi eliminada",
    invalidForm: "Introduz o e-mail e a palavra-passe e marca a caixa.",
    invalidCredentials: "O e-mail ou a palavra-passe estão incorretos.",
    lastStaffAccount: "Esta é a única conta da equipa. Dá primeiro essa função a outra pessoa.",
    failure: "Não foi possível eliminar a tua conta agora. Tenta novamente.",
    formatLockout: (minutes) => `Demasiadas palavras-passe erradas. Tenta novamente daqui a ${minutes} min.`
  }
};

export function getDeletionErrorText(texts: DeletionPageTexts, { code, details }: ErrorBody): string {
  switch (code) {
    case "VALIDATION_FAILED":
      return texts.invalidForm;
    case "INVALID_CREDENTIALS":
      return texts.invalidCredentials;
    case "RATE_LIMITED":
      return texts.formatLockout(Number(details?.retryAfterMinutes));
    case "LAST_STAFF_ACCOUNT":
      return texts.lastStaffAccount;
    default:
      return texts.failure;
  }
}

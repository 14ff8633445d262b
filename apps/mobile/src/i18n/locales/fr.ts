import auth from "./fr/auth.json";
import boarding from "./fr/boarding.json";
import bankStatements from "./fr/bankStatements.json";
import booking from "./fr/booking.json";
import bookingImport from "./fr/bookingImport.json";
import bookingErrors from "./fr/bookingErrors.json";
import bus from "./fr/bus.json";
import changes from "./fr/changes.json";
import chat from "./fr/chat.json";
import codes from "./fr/codes.json";
import common from "./fr/common.json";
import dancers from "./fr/dancers.json";
import entry from "./fr/entry.json";
import errors from "./fr/errors.json";
import events from "./fr/events.json";
import guests from "./fr/guests.json";
import hub from "./fr/hub.json";
import inbox from "./fr/inbox.json";
import ledger from "./fr/ledger.json";
import manage from "./fr/manage.json";
import map from "./fr/map.json";
import messages from "./fr/messages.json";
import payments from "./fr/payments.json";
import people from "./fr/people.json";
import profile from "./fr/profile.json";
import programme from "./fr/programme.json";
import questions from "./fr/questions.json";
import rooms from "./fr/rooms.json";
import tableImport from "./fr/tableImport.json";

export const fr = {
  auth,
  boarding,
  bankStatements,
  booking,
  bookingImport,
  bookingErrors,
  bus,
  changes,
  chat,
  codes,
  common,
  dancers,
  entry,
  errors,
  events,
  guests,
  hub,
  inbox,
  ledger,
  manage,
  map,
  messages,
  payments,
  people,
  profile,
  programme,
  questions,
  rooms,
  tableImport
};

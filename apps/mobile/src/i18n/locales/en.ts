import auth from "./en/auth.json";
import boarding from "./en/boarding.json";
import bankStatements from "./en/bankStatements.json";
import booking from "./en/booking.json";
import bookingImport from "./en/bookingImport.json";
import bookingErrors from "./en/bookingErrors.json";
import bus from "./en/bus.json";
import changes from "./en/changes.json";
import chat from "./en/chat.json";
import codes from "./en/codes.json";
import common from "./en/common.json";
import dancers from "./en/dancers.json";
import entry from "./en/entry.json";
import errors from "./en/errors.json";
import events from "./en/events.json";
import guests from "./en/guests.json";
import hub from "./en/hub.json";
import inbox from "./en/inbox.json";
import ledger from "./en/ledger.json";
import manage from "./en/manage.json";
import map from "./en/map.json";
import messages from "./en/messages.json";
import payments from "./en/payments.json";
import people from "./en/people.json";
import profile from "./en/profile.json";
import programme from "./en/programme.json";
import questions from "./en/questions.json";
import rooms from "./en/rooms.json";
import tableImport from "./en/tableImport.json";

export const en = {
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

import auth from "./pt/auth.json";
import boarding from "./pt/boarding.json";
import bankStatements from "./pt/bankStatements.json";
import booking from "./pt/booking.json";
import bookingImport from "./pt/bookingImport.json";
import bookingErrors from "./pt/bookingErrors.json";
import bus from "./pt/bus.json";
import changes from "./pt/changes.json";
import chat from "./pt/chat.json";
import codes from "./pt/codes.json";
import common from "./pt/common.json";
import dancers from "./pt/dancers.json";
import entry from "./pt/entry.json";
import errors from "./pt/errors.json";
import events from "./pt/events.json";
import guests from "./pt/guests.json";
import hub from "./pt/hub.json";
import inbox from "./pt/inbox.json";
import ledger from "./pt/ledger.json";
import manage from "./pt/manage.json";
import map from "./pt/map.json";
import messages from "./pt/messages.json";
import payments from "./pt/payments.json";
import people from "./pt/people.json";
import profile from "./pt/profile.json";
import programme from "./pt/programme.json";
import questions from "./pt/questions.json";
import rooms from "./pt/rooms.json";
import tableImport from "./pt/tableImport.json";

export const pt = {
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

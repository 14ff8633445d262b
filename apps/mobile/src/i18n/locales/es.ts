import auth from "./es/auth.json";
import boarding from "./es/boarding.json";
import bankStatements from "./es/bankStatements.json";
import booking from "./es/booking.json";
import bookingImport from "./es/bookingImport.json";
import bookingErrors from "./es/bookingErrors.json";
import bus from "./es/bus.json";
import changes from "./es/changes.json";
import chat from "./es/chat.json";
import codes from "./es/codes.json";
import common from "./es/common.json";
import dancers from "./es/dancers.json";
import entry from "./es/entry.json";
import errors from "./es/errors.json";
import events from "./es/events.json";
import guests from "./es/guests.json";
import hub from "./es/hub.json";
import inbox from "./es/inbox.json";
import ledger from "./es/ledger.json";
import manage from "./es/manage.json";
import map from "./es/map.json";
import messages from "./es/messages.json";
import payments from "./es/payments.json";
import people from "./es/people.json";
import profile from "./es/profile.json";
import programme from "./es/programme.json";
import questions from "./es/questions.json";
import rooms from "./es/rooms.json";
import tableImport from "./es/tableImport.json";

export const es = {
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

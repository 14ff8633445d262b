import auth from "./it/auth.json";
import boarding from "./it/boarding.json";
import bankStatements from "./it/bankStatements.json";
import booking from "./it/booking.json";
import bookingImport from "./it/bookingImport.json";
import bookingErrors from "./it/bookingErrors.json";
import bus from "./it/bus.json";
import changes from "./it/changes.json";
import chat from "./it/chat.json";
import codes from "./it/codes.json";
import common from "./it/common.json";
import dancers from "./it/dancers.json";
import entry from "./it/entry.json";
import errors from "./it/errors.json";
import events from "./it/events.json";
import guests from "./it/guests.json";
import hub from "./it/hub.json";
import inbox from "./it/inbox.json";
import ledger from "./it/ledger.json";
import manage from "./it/manage.json";
import map from "./it/map.json";
import messages from "./it/messages.json";
import payments from "./it/payments.json";
import people from "./it/people.json";
import profile from "./it/profile.json";
import programme from "./it/programme.json";
import questions from "./it/questions.json";
import rooms from "./it/rooms.json";
import tableImport from "./it/tableImport.json";

export const it = {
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

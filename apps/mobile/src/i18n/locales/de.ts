import auth from "./de/auth.json";
import boarding from "./de/boarding.json";
import bankStatements from "./de/bankStatements.json";
import booking from "./de/booking.json";
import bookingImport from "./de/bookingImport.json";
import bookingErrors from "./de/bookingErrors.json";
import bus from "./de/bus.json";
import changes from "./de/changes.json";
import chat from "./de/chat.json";
import codes from "./de/codes.json";
import common from "./de/common.json";
import dancers from "./de/dancers.json";
import entry from "./de/entry.json";
import errors from "./de/errors.json";
import events from "./de/events.json";
import guests from "./de/guests.json";
import hub from "./de/hub.json";
import inbox from "./de/inbox.json";
import ledger from "./de/ledger.json";
import manage from "./de/manage.json";
import map from "./de/map.json";
import messages from "./de/messages.json";
import payments from "./de/payments.json";
import people from "./de/people.json";
import profile from "./de/profile.json";
import programme from "./de/programme.json";
import questions from "./de/questions.json";
import rooms from "./de/rooms.json";
import tableImport from "./de/tableImport.json";

export const de = {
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

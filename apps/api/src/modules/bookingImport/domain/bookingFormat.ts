import type { BookingColumn } from "@rueda/shared/schemas/bookingImport";

import { splitLabels, type TableFormat } from "../../tableImport/index.ts";

const labelsByColumn: Record<BookingColumn, string[]> = {
  name: splitLabels(
    "nombre y apellidos, nombre y apellido, nombre completo, apellidos y nombre, full name, nombre, name",
    "first name, prenom, vorname, nome, nom, attendee, asistente, participante"
  ),
  surname: splitLabels(
    "apellidos, apellido, primer apellido, apellido 1, surname, last name",
    "nom de famille, nom, nachname, cognome, apelido"
  ),
  secondSurname: splitLabels("segundo apellido, apellido 2"),
  phone: splitLabels(
    "movil, telefono, telefono movil, tel, telf, tlf, tfno, whatsapp, phone, phone number, mobile",
    "telephone, telefon, cellulare, telefone, telemovel"
  ),
  email: splitLabels(
    "email, e mail, correo, correo electronico, mail, email address, e mail address, courriel"
  ),
  city: splitLabels("ciudad, localidad, poblacion, city, town, ville, stadt, citta, cidade"),
  option: splitLabels(
    "opcion, option, tipo de habitacion, tipo habitacion, room type, tipo de pase, modalidad, alojamiento",
    "accommodation, habitacion, room, tipo, chambre, zimmer, opzione, camera, opcao, quarto"
  ),
  roommate: splitLabels(
    "comparte con, comparte, companero, companera, companeros, companero de habitacion",
    "companero a de habitacion, roommate, roommates, shares with, colocataire, zimmerpartner",
    "compagno di stanza, colega de quarto"
  ),
  price: splitLabels(
    "precio acordado, precio pactado, agreed price, precio, precio total, price, importe, total",
    "prix convenu, prix, vereinbarter preis, preis, prezzo concordato, prezzo, preco acordado, preco"
  ),
  paid: splitLabels(
    "pagado, ya pagado, total pagado, importe pagado, abonado, entregado, cobrado, a cuenta",
    "already paid, paid, deja paye, paye, schon bezahlt, bezahlt, gia pagato, pagato, ja pago"
  ),
  collaborator: splitLabels(
    "colaborador, colaboradora, collaborator, profesor, profesora, profe, teacher, rrpp",
    "collaborateur, partner vor ort, collaboratore"
  ),
  note: splitLabels(
    "observaciones, notas, nota, comentarios, comentario, notes, note, comments, remarques, notiz"
  )
};

/** An event with a single option needs no option column. */
export function createBookingFormat(roomOptionCount: number): TableFormat<BookingColumn> {
  const requiredColumns: BookingColumn[] = roomOptionCount === 1 ? ["name"] : ["name", "option"];
  return {
    labelsByColumn,
    listMissingColumns: (presentColumns) => requiredColumns.filter((column) => !presentColumns.has(column))
  };
}

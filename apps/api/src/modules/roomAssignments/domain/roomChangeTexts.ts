import type { RoomType } from "@rueda/shared/schemas/events";
import type { Language } from "@rueda/shared/schemas/fields";

import type { NotificationText } from "../../notifications/index.ts";

interface RoomPhrases {
  getTitle: (eventName: string) => string;
  getRoomSentence: (roomNumber: string) => string;
  noRoom: string;
  hasRoommate: string;
  noRoommate: string;
}

// No phrase names the roommate, because an inbox item outlives the deletion of that roommate's account.
const phrasesByLanguage: Record<Language, RoomPhrases> = {
  en: {
    getTitle: (eventName) => `Your room at ${eventName}`,
    getRoomSentence: (roomNumber) => `You're in room ${roomNumber}.`,
    noRoom: "You have no room number for now.",
    hasRoommate: "Open your booking to see who you're sharing with.",
    noRoommate: "You have no roommate for now."
  },
  es: {
    getTitle: (eventName) => `Tu habitación en ${eventName}`,
    getRoomSentence: (roomNumber) => `Estás en la habitación ${roomNumber}.`,
    noRoom: "De momento no tienes número de habitación.",
    hasRoommate: "Abre tu reserva para ver con quién la compartes.",
    noRoommate: "Aún falta decidir con quién la compartes."
  },
  fr: {
    getTitle: (eventName) => `Ta chambre à ${eventName}`,
    getRoomSentence: (roomNumber) => `Tu es dans la chambre ${roomNumber}.`,
    noRoom: "Tu n'as pas de numéro de chambre pour l'instant.",
    hasRoommate: "Ouvre ta réservation pour voir avec qui tu la partages.",
    noRoommate: "Il reste à décider avec qui tu la partages."
  },
  de: {
    getTitle: (eventName) => `Dein Zimmer bei ${eventName}`,
    getRoomSentence: (roomNumber) => `Du bist in Zimmer ${roomNumber}.`,
    noRoom: "Du hast zurzeit keine Zimmernummer.",
    hasRoommate: "In deiner Buchung siehst du, mit wem du das Zimmer teilst.",
    noRoommate: "Mit wem du das Zimmer teilst, ist zurzeit offen."
  },
  it: {
    getTitle: (eventName) => `La tua camera a ${eventName}`,
    getRoomSentence: (roomNumber) => `Sei nella camera ${roomNumber}.`,
    noRoom: "Per ora non hai un numero di camera.",
    hasRoommate: "Apri la prenotazione per vedere con chi la condividi.",
    noRoommate: "Resta da decidere con chi la condividi."
  },
  pt: {
    getTitle: (eventName) => `O teu quarto em ${eventName}`,
    getRoomSentence: (roomNumber) => `Estás no quarto ${roomNumber}.`,
    noRoom: "Por agora não tens número de quarto.",
    hasRoommate: "Abre a tua reserva para veres com quem o partilhas.",
    noRoommate: "Falta decidir com quem o partilhas."
  }
};

interface RoomChange {
  eventName: string;
  roomType: RoomType;
  roomNumber?: string | null;
  roomId?: string | null;
}

export function buildRoomChangeText(
  language: Language,
  { eventName, roomType, roomNumber, roomId }: RoomChange
): NotificationText {
  const phrases = phrasesByLanguage[language];
  const sentences = [roomNumber ? phrases.getRoomSentence(roomNumber) : phrases.noRoom];
  if (roomType === "shared_double") sentences.push(roomId ? phrases.hasRoommate : phrases.noRoommate);
  return { title: phrases.getTitle(eventName), body: sentences.join(" ") };
}

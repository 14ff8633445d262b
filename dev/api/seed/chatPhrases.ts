import type { Language } from "@rueda/shared/schemas/fields";

/** The seeded messages. Each is sent in its sender's language, and `FakeTranslator` returns the others. */
export const chatPhrases = {
  welcome: {
    es: "¡Bienvenidos a Benidorm! Las pulseras se recogen en recepción hasta las 22:00.",
    en: "Welcome to Benidorm! Pick up your wristbands at reception until 22:00.",
    fr: "Bienvenue à Benidorm ! Les bracelets sont à retirer à la réception jusqu’à 22 h.",
    de: "Willkommen in Benidorm! Die Armbänder gibt es bis 22 Uhr an der Rezeption.",
    it: "Benvenuti a Benidorm! I braccialetti si ritirano alla reception fino alle 22:00.",
    pt: "Bem-vindos a Benidorm! As pulseiras levantam-se na receção até às 22:00."
  },
  dinner: {
    es: "¿Quién se apunta a cenar antes del social?",
    en: "Who’s up for dinner before the social?",
    fr: "Qui est partant pour dîner avant la soirée ?",
    de: "Wer kommt vor der Party mit zum Abendessen?",
    it: "Chi viene a cena prima della serata?",
    pt: "Quem vem jantar antes do baile?"
  },
  joining: {
    es: "¡Yo me apunto! Nos vemos en el vestíbulo.",
    en: "Count me in! See you in the lobby.",
    fr: "Je viens ! On se retrouve dans le hall.",
    de: "Ich bin dabei! Wir sehen uns in der Lobby.",
    it: "Ci sono! Ci vediamo nella hall.",
    pt: "Contem comigo! Vemo-nos na entrada."
  },
  lostShoes: {
    es: "¿Alguien ha visto unos zapatos de baile negros en la sala 2?",
    en: "Has anyone seen a pair of black dance shoes in room 2?",
    fr: "Quelqu’un a vu des chaussures de danse noires dans la salle 2 ?",
    de: "Hat jemand schwarze Tanzschuhe in Saal 2 gesehen?",
    it: "Qualcuno ha visto delle scarpe da ballo nere nella sala 2?",
    pt: "Alguém viu uns sapatos de dança pretos na sala 2?"
  },
  foundShoes: {
    es: "Los he dejado en recepción",
    en: "I left them at reception",
    fr: "Je les ai laissées à la réception",
    de: "Ich habe sie an der Rezeption abgegeben",
    it: "Le ho lasciate alla reception",
    pt: "Deixei-os na receção"
  },
  thanks: {
    es: "¡Muchísimas gracias!",
    en: "Thank you so much!",
    fr: "Merci beaucoup !",
    de: "Vielen herzlichen Dank!",
    it: "Grazie mille!",
    pt: "Muito obrigada!"
  },
  spam: {
    es: "Vendo pases baratos para otros festivales, escríbeme por privado",
    en: "Selling cheap passes for other festivals, message me privately",
    fr: "Je vends des pass pas chers pour d’autres festivals, écris-moi en privé",
    de: "Verkaufe günstige Pässe für andere Festivals, schreib mir privat",
    it: "Vendo pass economici per altri festival, scrivimi in privato",
    pt: "Vendo passes baratos para outros festivais, manda mensagem privada"
  },
  sunrise: {
    es: "Valió la pena bailar hasta el amanecer",
    en: "Dancing until sunrise was worth it",
    fr: "Ça valait le coup de danser jusqu’à l’aube",
    de: "Bis zum Sonnenaufgang zu tanzen hat sich gelohnt",
    it: "È valsa la pena ballare fino all’alba",
    pt: "Valeu a pena dançar até ao nascer do sol"
  },
  beachRueda: {
    es: "¿A qué hora empieza la rueda en la playa?",
    en: "What time does the rueda on the beach start?",
    fr: "À quelle heure commence la rueda sur la plage ?",
    de: "Um wie viel Uhr beginnt die Rueda am Strand?",
    it: "A che ora inizia la rueda in spiaggia?",
    pt: "A que horas começa a rueda na praia?"
  },
  beachTime: {
    es: "A las cinco, delante del hotel",
    en: "At five, in front of the hotel",
    fr: "À cinq heures, devant l’hôtel",
    de: "Um fünf, vor dem Hotel",
    it: "Alle cinque, davanti all’hotel",
    pt: "Às cinco, em frente ao hotel"
  },
  speaker: {
    es: "Yo llevo el altavoz",
    en: "I’ll bring the speaker",
    fr: "J’apporte l’enceinte",
    de: "Ich bringe den Lautsprecher mit",
    it: "Porto io la cassa",
    pt: "Eu levo a coluna"
  },
  dressCode: {
    es: "Y recordad: ¡esta noche, todos de blanco!",
    en: "And remember: everyone in white tonight!",
    fr: "Et n’oubliez pas : tous en blanc ce soir !",
    de: "Und denkt daran: heute Abend alle in Weiß!",
    it: "E ricordate: stasera tutti in bianco!",
    pt: "E não se esqueçam: esta noite, todos de branco!"
  },
  lateCheckout: {
    es: "¡Hola! ¿Podemos dejar la habitación más tarde el último día?",
    en: "Hi! Could we check out later on the last day?",
    fr: "Bonjour ! Peut-on libérer la chambre plus tard le dernier jour ?",
    de: "Hallo! Können wir am letzten Tag später auschecken?",
    it: "Ciao! Possiamo lasciare la camera più tardi l’ultimo giorno?",
    pt: "Olá! Podemos sair do quarto mais tarde no último dia?"
  },
  checkoutAnswer: {
    es: "Claro, la habitación es vuestra hasta las 14:00.",
    en: "Of course, the room is yours until 14:00.",
    fr: "Bien sûr, la chambre est à vous jusqu’à 14 h.",
    de: "Natürlich, das Zimmer gehört euch bis 14 Uhr.",
    it: "Certo, la camera è vostra fino alle 14:00.",
    pt: "Claro, o quarto é vosso até às 14:00."
  },
  shirtSize: {
    es: "La camiseta me queda pequeña. ¿Puedo cambiarla por una M?",
    en: "The T-shirt is too small. Can I swap it for an M?",
    fr: "Le t-shirt est trop petit. Je peux l’échanger contre un M ?",
    de: "Das T-Shirt ist zu klein. Kann ich es gegen ein M tauschen?",
    it: "La maglietta è troppo piccola. Posso cambiarla con una M?",
    pt: "A t-shirt fica-me pequena. Posso trocá-la por um M?"
  },
  airConditioning: {
    es: "El aire acondicionado de mi habitación no funciona.",
    en: "The air conditioning in my room isn’t working.",
    fr: "La climatisation de ma chambre ne fonctionne pas.",
    de: "Die Klimaanlage in meinem Zimmer funktioniert nicht.",
    it: "L’aria condizionata della mia camera non funziona.",
    pt: "O ar condicionado do meu quarto não funciona."
  },
  helpRequest: {
    es: "¿Puede pasar alguien hoy?",
    en: "Could someone come by today?",
    fr: "Quelqu’un peut passer aujourd’hui ?",
    de: "Kann heute jemand vorbeikommen?",
    it: "Può passare qualcuno oggi?",
    pt: "Alguém pode passar cá hoje?"
  }
} satisfies Record<string, Record<Language, string>>;

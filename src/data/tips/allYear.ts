import type { TipCatalog } from '../../domain/tips/dailyTip';

export const allYear: TipCatalog['allYear'] = [
  {
    id: 'opening-hours',
    de: 'Schau vor dem Losfahren auf die Website des Betreibers. Wetter, Wartung oder eine Veranstaltung können die Öffnungszeiten kurzfristig ändern.',
    en: 'Check the operator’s website before you leave. Weather, maintenance or an event can change opening hours at short notice.',
  },
  {
    id: 'last-descent',
    de: 'Fotografiere an der Talstation die Zeit der letzten Talfahrt und stell dir den Wecker eine Stunde früher.',
    en: 'Photograph the time of the last ride down at the valley station, and set an alarm for an hour before it.',
  },
  {
    id: 'packed-bag',
    de: 'Lass eine fertig gepackte Badetasche bei der Tür stehen. So wird aus einer freien Stunde schnell ein Besuch im Bad.',
    en: 'Keep a packed swimming bag by the door, and a free hour easily turns into a swim.',
  },
  {
    id: 'locker-coin',
    de: 'Steck ein paar Münzen in die Badetasche. Manche Kästchen brauchen ein Pfand.',
    en: 'Leave a few coins in your swimming bag. Some lockers need a deposit.',
  },
  {
    id: 'webcam',
    de: 'Eine Webcam am Berg verrät oft mehr als der Blick aus dem Fenster. Achte auf die Uhrzeit im Bild.',
    en: 'A mountain webcam often tells you more than the view from your window. Check the time on the picture.',
  },
  {
    id: 'altitude-layer',
    de: 'Pro 1.000 Höhenmeter wird es im Schnitt etwa sechs Grad kühler. Pack eine Schicht mehr ein, als du im Tal brauchst.',
    en: 'It gets about six degrees cooler for every 1,000 metres you climb. Pack one more layer than you need in the valley.',
  },
  {
    id: 'emergency-number',
    de: 'Speichere den Alpinnotruf 140 und den Euronotruf 112 im Handy, und sag daheim Bescheid, wohin du gehst.',
    en: 'Save 140 for mountain rescue and 112 for any emergency, and tell someone at home where you are going.',
  },
  {
    id: 'public-transport',
    de: 'Mit Bus und Bahn musst du nicht zum Parkplatz zurück. Such dir die letzte Verbindung heraus, bevor du startest.',
    en: 'By bus or train, you don’t have to end up back at the car park. Look up the last connection before you set off.',
  },
  {
    id: 'short-visit',
    de: 'Es muss kein ganzer Tag sein: Auch zwei Stunden nach der Arbeit oder der Schule fühlen sich wie Urlaub an.',
    en: 'It doesn’t have to be a whole day: two hours after work or school can feel like a holiday too.',
  },
  {
    id: 'limited-entries',
    de: 'Manche Ziele sind nur ein paar Mal pro Saison dabei. Verteil diese Eintritte übers Jahr, damit keiner verfällt.',
    en: 'Some destinations are included only a few times per season. Spread those entries over the year so that none expires.',
  },
  {
    id: 'children-choose',
    de: 'Lass die Kinder aus drei Zielen wählen. Wer mitentscheidet, zieht die Schuhe schneller an.',
    en: 'Let the children pick from three destinations. Shoes go on faster when they’ve had a say.',
  },
  {
    id: 'museum-game',
    de: 'Ein Spiel fürs Museum: Alle suchen sich heimlich ein Lieblingsstück aus, und am Ende wird geraten.',
    en: 'A game for the museum: everyone secretly picks a favourite exhibit, and at the end you guess each other’s.',
  },
  {
    id: 'cash',
    de: 'Nimm auf die Hütte etwas Bargeld mit. Wo der Empfang schwach ist, klappt die Kartenzahlung nicht immer.',
    en: 'Take some cash to mountain huts. Where the signal is weak, card payments don’t always work.',
  },
  {
    id: 'same-photo',
    de: 'Mach an deinem Lieblingsplatz in jeder Jahreszeit dasselbe Foto. Am Saisonende hast du eine kleine Serie.',
    en: 'Take the same photo at your favourite spot in every season. After a year you’ll have a little series.',
  },
  {
    id: 'new-destination',
    de: 'Nimm dir jeden Monat ein Ziel vor, an dem du noch nie warst. Auf der Karte siehst du, welche noch fehlen.',
    en: 'Try one destination you’ve never been to each month. The map shows which ones are still missing.',
  },
  {
    id: 'foehn',
    de: 'Bei Föhn kann es im Tal mild und oben stürmisch sein. Prüf vor der Anreise, ob die Bahn fährt.',
    en: 'In a föhn wind, the valley can be mild while a gale blows at the top. Check that the lift is running before you travel.',
  },
  {
    id: 'plan-b',
    de: 'Überleg dir zu jedem Bergtag einen Plan B unter Dach. Dann verdirbt ein Wetterumschwung niemandem die Laune.',
    en: 'Have an indoor plan B for every mountain day, so a change in the weather spoils nobody’s mood.',
  },
  {
    id: 'ask-discount',
    de: 'Frag nach dem Rabatt, bevor du zahlst, und halte dein Ticket bereit. Im Nachhinein ist es an der Kassa oft umständlich.',
    en: 'Ask for your discount before you pay, and have your pass ready. Adding it afterwards is often a hassle.',
  },
  {
    id: 'sauna-break',
    de: 'Gönn dir zwischen zwei Saunagängen eine ordentliche Pause und trink danach genug Wasser.',
    en: 'Take a proper rest between sauna rounds, and drink plenty of water afterwards.',
  },
  {
    id: 'offline-map',
    de: 'Lade deine Wanderkarte schon daheim herunter. Am Berg gibt es nicht überall Empfang.',
    en: 'Download your hiking map at home. There isn’t a signal everywhere in the mountains.',
  },
];

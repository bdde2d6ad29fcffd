import type { TipCatalog } from '../../domain/tips/dailyTip';

export const spring: TipCatalog['spring'] = [
  {
    id: 'early-start',
    de: 'Im Frühling lohnt sich der frühe Start: Nach einer klaren Nacht ist der Schnee am Vormittag am besten.',
    en: 'An early start pays off in spring: after a clear night, the snow is best in the morning.',
  },
  {
    id: 'spring-sun',
    de: 'Die Frühlingssonne ist stärker, als sie sich anfühlt, besonders über Schnee. Crem auch Ohren und Kinn ein.',
    en: 'Spring sun is stronger than it feels, especially over snow. Put sun cream on your ears and chin too.',
  },
  {
    id: 'spring-break',
    de: 'Zwischen Winter- und Sommerbetrieb machen viele Bahnen Pause. Schau nach, wann deine Lieblingsbahn fährt.',
    en: 'Many lifts take a break between winter and summer. Look up the dates for your favourite one.',
  },
  {
    id: 'snowfields',
    de: 'Harte Altschneefelder sind rutschiger, als sie aussehen. Dreh lieber um, wenn eines steil über den Weg zieht.',
    en: 'Patches of old, hard snow are more slippery than they look. Turn back if a steep one crosses your path.',
  },
  {
    id: 'south-slopes',
    de: 'Südseitige Wege sind zuerst schneefrei. Heb dir die schattigen Touren für den Sommer auf.',
    en: 'South-facing paths are the first to lose their snow. Save the shady routes for summer.',
  },
  {
    id: 'ticks',
    de: 'Mit den ersten warmen Tagen sind auch die Zecken da. Such dich und die Kinder nach Wald und Wiese ab.',
    en: 'Ticks arrive with the first warm days. Check yourself and the children after woods and meadows.',
  },
  {
    id: 'changeable',
    de: 'Frühlingswetter wechselt schnell. Mit Regenjacke und Badesachen im Gepäck passt der Tag so oder so.',
    en: 'Spring weather changes fast. With a rain jacket and swimming things packed, the day works out either way.',
  },
  {
    id: 'store-gear',
    de: 'Trockne Ski und Schlittschuhe gut, bevor du sie wegräumst. So rosten Kanten und Kufen nicht.',
    en: 'Dry skis and skates well before you put them away, so the edges and blades don’t rust.',
  },
  {
    id: 'boots-fit',
    de: 'Passen die Wanderschuhe der Kinder noch? Probiert sie daheim an und nicht erst am Parkplatz.',
    en: 'Do the children’s hiking boots still fit? Try them on at home rather than in the car park.',
  },
  {
    id: 'meltwater',
    de: 'Zur Schneeschmelze schwellen Bäche im Lauf des Tages an. Halte mit Kindern Abstand zum Ufer.',
    en: 'During the thaw, streams swell as the day goes on. Keep children well back from the bank.',
  },
  {
    id: 'swim-practice',
    de: 'Übt jetzt im Hallenbad schwimmen, dann sind die Kinder bis zum Sommer im Wasser sicherer.',
    en: 'Practise swimming at the indoor pool now, and the children will be more confident by summer.',
  },
  {
    id: 'young-wildlife',
    de: 'Im Frühjahr braucht das Wild Ruhe. Bleib auf den Wegen und nimm den Hund an die Leine.',
    en: 'Wildlife needs peace in spring. Stay on the paths and keep your dog on a lead.',
  },
];

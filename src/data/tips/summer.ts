import type { TipCatalog } from '../../domain/tips/dailyTip';

export const summer: TipCatalog['summer'] = [
  {
    id: 'thunderstorms',
    de: 'Wärmegewitter kommen meist am Nachmittag. Starte früh und kehr um, wenn die Wolken in die Höhe wachsen.',
    en: 'Summer thunderstorms usually come in the afternoon. Start early, and turn back when clouds begin to tower.',
  },
  {
    id: 'escape-heat',
    de: 'Wenn es im Tal zu heiß wird, fahr hinauf: Auf 2.000 Metern ist es meist deutlich angenehmer.',
    en: 'When the valley gets too hot, head up: it is usually much more pleasant at 2,000 metres.',
  },
  {
    id: 'cattle',
    de: 'Halte auf der Alm Abstand zu Kühen, besonders wenn Kälber dabei sind, und schließ jedes Gatter hinter dir.',
    en: 'Keep your distance from grazing cows, especially those with calves, and close every gate behind you.',
  },
  {
    id: 'water',
    de: 'Nimm mehr Wasser mit, als du zu brauchen glaubst. Nicht jeder Brunnen am Berg hat Trinkwasser.',
    en: 'Take more water than you think you need. Not every mountain fountain is safe to drink from.',
  },
  {
    id: 'morning-swim',
    de: 'Gleich nach dem Aufsperren ist es im Freibad meist am ruhigsten, und die Schattenplätze sind noch frei.',
    en: 'Outdoor pools are usually quietest just after opening, and the shady spots are still free.',
  },
  {
    id: 'cool-down',
    de: 'Spring nicht erhitzt in den See. Kühl dich langsam ab, damit sich der Kreislauf daran gewöhnt.',
    en: 'Don’t jump into a lake when you’re hot. Cool off gradually so that your body can adjust.',
  },
  {
    id: 'bright-swimwear',
    de: 'Kinder in knalligem Badegewand siehst du im Wasser besser. Bleib bei den Kleinen trotzdem in Griffweite.',
    en: 'Children in bright swimwear are easier to see in the water. Still keep little ones within arm’s reach.',
  },
  {
    id: 'mountain-and-lake',
    de: 'Vormittags auf den Berg, nachmittags ins Wasser: Mit Badesachen im Rucksack geht sich beides aus.',
    en: 'Mountain in the morning, water in the afternoon: with swimming things in your rucksack you can fit in both.',
  },
  {
    id: 'frozen-bottle',
    de: 'Eine halb gefüllte, gefrorene Plastikflasche kühlt die Jause und ist später ein kaltes Getränk.',
    en: 'A half-filled plastic bottle from the freezer keeps your picnic cool and becomes a cold drink later.',
  },
  {
    id: 'midday-museum',
    de: 'Ein Museum passt nicht nur bei Regen. Drinnen entkommst du auch der stärksten Mittagssonne.',
    en: 'Museums aren’t just for rainy days. They also get you out of the strongest midday sun.',
  },
  {
    id: 'altitude-uv',
    de: 'Mit der Höhe steigt die UV-Strahlung, auch bei Wolken. Denk an Kappe, Sonnenbrille und ans Nachcremen.',
    en: 'UV radiation rises with altitude, even under clouds. Remember a hat, sunglasses and a second coat of sun cream.',
  },
  {
    id: 'children-pace',
    de: 'Rechne mit Kindern deutlich mehr Zeit ein, als am Wegweiser steht. Der Bach ist oft spannender als der Gipfel.',
    en: 'With children, allow much more time than the signpost says. The stream is often more exciting than the summit.',
  },
  {
    id: 'ride-down',
    de: 'Hinauf wandern und mit der Bahn hinunter schont die Knie. Plane genug Puffer bis zur letzten Talfahrt ein.',
    en: 'Hiking up and riding down spares your knees. Leave plenty of time before the last ride.',
  },
  {
    id: 'litter-bag',
    de: 'Nimm ein Sackerl für den Müll mit. Selbst Obstschalen verrotten am Berg nur langsam.',
    en: 'Bring a bag for your rubbish. Even fruit peel rots only slowly in the mountains.',
  },
];

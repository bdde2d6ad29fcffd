import type { TipCatalog } from '../../domain/tips/dailyTip';

export const autumn: TipCatalog['autumn'] = [
  {
    id: 'above-fog',
    de: 'Liegt Nebel im Tal, scheint oben oft die Sonne. Ein Blick auf die Webcam lohnt sich gerade an grauen Tagen.',
    en: 'When fog fills the valley, the sun is often shining above it. Grey days are the time to check a webcam.',
  },
  {
    id: 'head-torch',
    de: 'Die Tage werden schnell kürzer. Schau nach, wann die Sonne untergeht, und pack eine Stirnlampe ein.',
    en: 'The days are getting shorter fast. Check when the sun sets, and pack a head torch.',
  },
  {
    id: 'autumn-break',
    de: 'Im Herbst gehen viele Bahnen in Revision oder fahren nur an manchen Tagen. Prüf die Betriebszeiten, bevor du planst.',
    en: 'In autumn many lifts close for maintenance or run only on some days. Check the timetable before you plan.',
  },
  {
    id: 'larches',
    de: 'Im Herbst färben sich die Lärchen golden, hoch oben zuerst. Halte dir dafür einen klaren Tag frei.',
    en: 'Larches turn golden in autumn, starting high up. Keep a clear day free to see them.',
  },
  {
    id: 'wet-leaves',
    de: 'Nasses Laub und Reif machen schattige Wege rutschig. Gutes Profil und Stöcke helfen beim Abstieg.',
    en: 'Wet leaves and frost make shady paths slippery. Good soles and poles help on the way down.',
  },
  {
    id: 'huts-closed',
    de: 'Nicht jede Hütte hat im Herbst noch offen. Nimm sicherheitshalber eine Jause und etwas Warmes zum Trinken mit.',
    en: 'Not every hut is still open in autumn. Bring a snack and something warm to drink, just in case.',
  },
  {
    id: 'ski-service',
    de: 'Bring die Ski vor dem großen Andrang zum Service, und lass dabei die Bindung prüfen.',
    en: 'Get your skis serviced before the rush, and have the bindings checked at the same time.',
  },
  {
    id: 'winter-gear-fit',
    de: 'Kinder wachsen über den Sommer. Probiert Helm, Skischuhe und Schlittschuhe an, bevor der Winter da ist.',
    en: 'Children grow over the summer. Try on helmets, ski boots and skates before winter arrives.',
  },
  {
    id: 'clear-views',
    de: 'Herbstluft ist oft besonders klar. Nimm ein Fernglas mit und schau, wie viele Gipfel du benennen kannst.',
    en: 'Autumn air is often especially clear. Take binoculars and see how many peaks you can name.',
  },
  {
    id: 'weekly-swim',
    de: 'Ein fixer Schwimmabend pro Woche hilft gegen dunkle Herbsttage, und dein Ticket rentiert sich nebenbei.',
    en: 'A regular swimming evening each week brightens dark autumn days, and your pass pays off along the way.',
  },
  {
    id: 'first-snow',
    de: 'Regen im Tal kann oben schon Schnee sein. Haube und Handschuhe gehören jetzt in den Rucksack.',
    en: 'Rain in the valley may already be snow higher up. A hat and gloves belong in your rucksack now.',
  },
  {
    id: 'wish-list',
    de: 'Alle in der Familie wünschen sich drei Ziele für die neue Saison. Plant das erste gleich ein.',
    en: 'Have everyone in the family name three destinations for the new season, and plan the first one straight away.',
  },
];

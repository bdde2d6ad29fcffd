import type { TipCatalog } from '../../domain/tips/dailyTip';

export const winter: TipCatalog['winter'] = [
  {
    id: 'warm-phone',
    de: 'Kälte leert den Akku schnell. Trag das Handy in einer Innentasche nah am Körper.',
    en: 'Cold drains a battery fast. Carry your phone in an inside pocket, close to your body.',
  },
  {
    id: 'warm-boots',
    de: 'Lass Skischuhe über Nacht nicht im Auto. Warm und trocken sind sie viel leichter anzuziehen.',
    en: 'Don’t leave ski boots in the car overnight. They are far easier to put on when warm and dry.',
  },
  {
    id: 'avalanche-report',
    de: 'Abseits gesicherter Pisten brauchst du Ausbildung, Notfallausrüstung und den aktuellen Lawinenreport. Im Zweifel bleib auf der Piste.',
    en: 'Away from secured pistes you need training, rescue gear and the current avalanche report. If in doubt, stay on the piste.',
  },
  {
    id: 'spare-gloves',
    de: 'Ein zweites Paar Handschuhe im Rucksack rettet mit Kindern so manchen Nachmittag.',
    en: 'With children, a second pair of gloves in the rucksack saves many an afternoon.',
  },
  {
    id: 'skating-gloves',
    de: 'Trag beim Eislaufen immer Handschuhe. Sie wärmen und schützen die Finger bei einem Sturz.',
    en: 'Always wear gloves when skating. They keep you warm and protect your fingers in a fall.',
  },
  {
    id: 'one-pair-socks',
    de: 'Ein Paar dünne Skisocken wärmt oft besser als zwei dicke, weil die Zehen Platz zum Bewegen haben.',
    en: 'One pair of thin ski socks is often warmer than two thick ones, because your toes have room to move.',
  },
  {
    id: 'flat-light',
    de: 'Bei Nebel oder Schneefall siehst du auf Pisten im Wald mehr. Die Bäume geben dem Auge Kontrast.',
    en: 'In fog or falling snow you see more on tree-lined runs. The trees give your eyes some contrast.',
  },
  {
    id: 'toboggan',
    de: 'Zum Rodeln gehören Helm und feste Schuhe. Schau vorher nach, ob die Bahn offen und nicht vereist ist.',
    en: 'Wear a helmet and sturdy boots for tobogganing. Check first that the run is open and not icy.',
  },
  {
    id: 'meeting-point',
    de: 'Macht vor der ersten Abfahrt einen Treffpunkt aus, und steck Kindern deine Telefonnummer in die Jacke.',
    en: 'Agree on a meeting point before the first run, and put your phone number in your children’s jackets.',
  },
  {
    id: 'early-lunch',
    de: 'Iss früher oder später als alle anderen. Zu Mittag ist auf der Piste oft am meisten Platz.',
    en: 'Eat earlier or later than everyone else. The slopes are often at their emptiest at lunchtime.',
  },
  {
    id: 'swim-after-ski',
    de: 'Pack zum Skitag die Badesachen dazu. Warmes Wasser tut müden Beinen gut.',
    en: 'Bring your swimming things on a ski day. Warm water is kind to tired legs.',
  },
  {
    id: 'goggles',
    de: 'Wisch eine beschlagene Skibrille innen nicht aus, das schadet der Beschichtung. Lass sie lieber an der Luft trocknen.',
    en: 'Don’t wipe the inside of fogged goggles, as it harms the coating. Let them dry in the air instead.',
  },
  {
    id: 'warm-up',
    de: 'Fahr die erste Abfahrt gemütlich und hör auf, solange die Beine noch Kraft haben.',
    en: 'Take the first run gently, and stop while your legs still have some strength left.',
  },
  {
    id: 'natural-ice',
    de: 'Geh nur auf Natureis, das ausdrücklich freigegeben ist. Ob es trägt, siehst du vom Ufer aus nicht.',
    en: 'Only step on natural ice that has been declared open. You can’t tell from the shore whether it will hold.',
  },
  {
    id: 'thermos',
    de: 'Spül die Thermoskanne mit heißem Wasser vor. So bleibt der Tee bis zur Jause warm.',
    en: 'Rinse your flask with hot water before filling it, and the tea will still be warm at snack time.',
  },
  {
    id: 'winter-walk',
    de: 'Auf den Berg geht es auch ohne Ski. Frag nach, ob die Bahn Fußgänger mitnimmt und ein Winterwanderweg offen ist.',
    en: 'You don’t need skis to go up. Ask whether the lift carries pedestrians and a winter walking trail is open.',
  },
];

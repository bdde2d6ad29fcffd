import { defineMessages } from '../defineMessages';

export const insights = defineMessages({
  en: {
    links: 'Get your money’s worth',
    remaining: {
      visitCount_one: 'About {{count}} more outing like yours',
      visitCount_other: 'About {{count, number}} more outings like yours',
      explanation: {
        winter: 'The remaining {{remaining}}, divided by your average winter visit of {{average}}.',
        summer: 'The remaining {{remaining}}, divided by your average summer visit of {{average}}.',
        all_year: 'The remaining {{remaining}}, divided by your average visit of {{average}}.',
      },
      unavailable: 'Too few visits for an estimate',
      unavailableExplanation: 'After three visits you see how many more it takes to pay off.',
      surplus: '{{amount}} ahead of the pass price',
      surplusExplanation: 'What you have saved so far, minus what you paid for the season.',
    },
    projection: {
      breakEven: 'Expected to pay off',
      total: 'Expected by the end of the season',
      atEarliest: '{{date}} at best, maybe not at all',
      notThisSeason: 'Not at this pace',
      unavailable:
        'Too few visits for a projection: it needs three per person and four weeks of winter, or a comparable previous season.',
      basis: {
        previousSeason:
          'The rest of last season, adjusted to your pace this season, give or take a quarter.',
        periods:
          'Your savings per day, continued separately for winter and summer, give or take a quarter.',
      },
    },
    comparison: {
      title: 'Against the same day last season',
      ahead: '{{amount}} more',
      behind: '{{amount}} less',
      equal: 'Exactly the same',
      explanation: '{{amount}} saved by {{date}}, against {{previousAmount}} by {{previousDate}}.',
      unavailable: 'No visits in the previous season to compare with.',
    },
    suggestions: {
      title: 'Where next?',
      weekend: 'Weekend',
      saving_one: 'Saves {{amount}}',
      saving_other: 'Saves {{amount}} for {{count}}',
      savingExplanation: 'The usual fare on that day for {{names}}, where one is known.',
      noFare: 'No fare known',
      planTrip: 'Plan trip',
      empty: 'No destination fits this day.',
      reason: {
        indoor: 'Indoors on a wet day',
        unusedEntries_one: '{{count}} entry left',
        unusedEntries_other: '{{count}} entries left',
        novelty: 'Not visited this season',
        dry: 'Dry weather forecast',
        revisit: 'Worth another visit',
      },
    },
    entries: {
      title: 'Unused entries',
      summary: 'What is left, and what it is worth',
      count: 'Entries left',
      countExplanation:
        'Entries you can still use at destinations with a limit per person and season.',
      value: 'Worth up to',
      valueExplanation: 'Each entry at the highest usual fare that still applies this season.',
      left: '{{entryCount}} left ({{amount}})',
      leftWithoutFare: '{{entryCount}} left',
      holders_one: '{{names}}: {{text}}',
      holders_other: '{{names}}: each {{text}}',
      deadline: { winter: 'Winter ends by {{date}}', season: 'The season ends on {{date}}' },
      hint_one: 'An entry worth {{amount}} is still unused: {{destination}}.',
      hint_other: '{{count}} entries worth {{amount}} are still unused, above all {{destination}}.',
      show: 'Show entries',
      emptyTitle: 'No entries left',
      emptyMessage:
        'No destination with a limit has an entry that you can still use in this season.',
    },
    coverage: {
      title: '{{visitedCount}} of {{totalCount}} destinations visited',
      explanation: 'In this season, without hidden destinations',
      ratio: '{{visitedCount}} of {{totalCount}}',
    },
    renewal: {
      title: 'Renewal check',
      question: 'Is the next pass worth it?',
      summary: 'Your visits against next season’s price, per person',
      presale: 'Presale runs in October',
      seasonRunning: 'Season {{season}} is still running. The result counts your visits so far.',
      nextPass_one: 'Next season’s pass',
      nextPass_other: 'Next season’s passes together',
      verdict: {
        gain: 'Pays off by {{amount}}',
        loss: 'Single tickets would be {{amount}} cheaper',
        equal: 'Costs the same as single tickets',
      },
      priceMissing: 'Enter the pass price to see the result',
      value: 'As single tickets',
      valueExplanation:
        'What the visits of {{season}} would cost without a pass, leaving out the destinations you switched off.',
      price: 'Next pass price',
      priceExplanation:
        'The price you enter here, otherwise the one saved for next season, otherwise this season’s.',
      detail: 'Visits {{value}} · pass\u00a0{{price}}',
      repricedDetail: 'Visits {{value}} at the new fares · pass\u00a0{{price}}',
      edit: 'Next pass for {{name}}',
      familyNote: 'A child’s family price requires a parent’s pass, so decide by the joint result.',
      destinations: 'Destinations that count',
      destinationsHint: 'Switch off the destinations you would not have paid for',
      emptyMessage: 'Add the visits of this season to see whether the next pass is worth it.',
    },
  },
  de: {
    links: 'Hol mehr heraus',
    remaining: {
      visitCount_one: 'Noch etwa {{count}} Besuch wie bisher',
      visitCount_other: 'Noch etwa {{count, number}} Besuche wie bisher',
      explanation: {
        winter: 'Die fehlenden {{remaining}}, geteilt durch {{average}} pro Besuch im Winter.',
        summer: 'Die fehlenden {{remaining}}, geteilt durch {{average}} pro Besuch im Sommer.',
        all_year: 'Die fehlenden {{remaining}}, geteilt durch im Schnitt {{average}} pro Besuch.',
      },
      unavailable: 'Zu wenige Besuche zum Schätzen',
      unavailableExplanation:
        'Nach drei Besuchen siehst du, wie viele noch fehlen, bis es sich rentiert.',
      surplus: '{{amount}} im Plus',
      surplusExplanation: 'Was du bisher gespart hast, abzüglich des Ticketpreises.',
    },
    projection: {
      breakEven: 'Rentiert sich voraussichtlich',
      total: 'Erwartet bis Saisonende',
      atEarliest: 'Frühestens {{date}}, vielleicht gar nicht',
      notThisSeason: 'Nicht in diesem Tempo',
      unavailable:
        'Zu wenige Besuche für eine Prognose: Sie braucht drei pro Person und vier Winterwochen oder eine vergleichbare Vorsaison.',
      basis: {
        previousSeason:
          'Der Rest der Vorsaison, angepasst an dein heuriges Tempo, plus/minus ein Viertel.',
        periods:
          'Deine Ersparnis pro Tag, für Winter und Sommer getrennt fortgeschrieben, plus/minus ein Viertel.',
      },
    },
    comparison: {
      title: 'Gegenüber demselben Tag der Vorsaison',
      ahead: '{{amount}} mehr',
      behind: '{{amount}} weniger',
      equal: 'Genau gleich viel',
      explanation:
        '{{amount}} gespart bis {{date}}, gegenüber {{previousAmount}} bis {{previousDate}}.',
      unavailable: 'Zum Vergleichen fehlen Besuche aus der Vorsaison.',
    },
    suggestions: {
      title: 'Wohin?',
      weekend: 'Wochenende',
      saving_one: 'Spart {{amount}}',
      saving_other: 'Spart {{amount}} für {{count}}',
      savingExplanation: 'Der übliche Tarif an diesem Tag für {{names}}, soweit einer bekannt ist.',
      noFare: 'Kein Tarif bekannt',
      planTrip: 'Ausflug planen',
      empty: 'Für diesen Tag passt kein Ziel.',
      reason: {
        indoor: 'Drinnen bei Schlechtwetter',
        unusedEntries_one: 'Noch {{count}} Eintritt offen',
        unusedEntries_other: 'Noch {{count}} Eintritte offen',
        novelty: 'Diese Saison noch unbesucht',
        dry: 'Trockenes Wetter erwartet',
        revisit: 'Wieder einen Besuch wert',
      },
    },
    entries: {
      title: 'Offene Eintritte',
      summary: 'Was noch offen ist und was es wert ist',
      count: 'Eintritte offen',
      countExplanation:
        'Eintritte, die du bei Zielen mit einem Limit pro Person und Saison noch nutzen kannst.',
      value: 'Wert bis zu',
      valueExplanation:
        'Jeder Eintritt zum höchsten üblichen Tarif, der in dieser Saison noch gilt.',
      left: '{{entryCount}}\u00a0offen ({{amount}})',
      leftWithoutFare: '{{entryCount}}\u00a0offen',
      holders_one: '{{names}}: {{text}}',
      holders_other: '{{names}}: je {{text}}',
      deadline: {
        winter: 'Der Winter endet spätestens am {{date}}',
        season: 'Die Saison endet am {{date}}',
      },
      hint_one: 'Ein Eintritt im Wert von {{amount}} ist noch offen: {{destination}}.',
      hint_other:
        '{{count}} Eintritte im Wert von {{amount}} sind noch offen, vor allem {{destination}}.',
      show: 'Eintritte ansehen',
      emptyTitle: 'Keine Eintritte offen',
      emptyMessage:
        'Bei keinem Ziel mit Limit kannst du in dieser Saison noch einen Eintritt nutzen.',
    },
    coverage: {
      title: '{{visitedCount}} von {{totalCount}} Zielen besucht',
      explanation: 'In dieser Saison, ohne ausgeblendete Ziele',
      ratio: '{{visitedCount}} von {{totalCount}}',
    },
    renewal: {
      title: 'Verlängerungs\u00adcheck',
      question: 'Lohnt sich das nächste Ticket?',
      summary: 'Deine Besuche gegen den nächsten Ticketpreis, pro Person',
      presale: 'Im Oktober läuft der Vorverkauf',
      seasonRunning:
        'Die Saison {{season}} läuft noch. Das Ergebnis zählt deine bisherigen Besuche.',
      nextPass_one: 'Ticket der nächsten Saison',
      nextPass_other: 'Alle Tickets der nächsten Saison',
      verdict: {
        gain: 'Rentiert sich um {{amount}}',
        loss: 'Einzelkarten wären {{amount}} günstiger',
        equal: 'Kostet gleich viel wie Einzelkarten',
      },
      priceMissing: 'Trag den Ticketpreis ein, um das Ergebnis zu sehen',
      value: 'Als Einzelkarten',
      valueExplanation:
        'Was die Besuche von {{season}} ohne Ticket kosten würden, ohne die Ziele, die du ausgeschaltet hast.',
      price: 'Ticketpreis',
      priceExplanation:
        'Der Preis, den du hier einträgst, sonst der für die nächste Saison gespeicherte, sonst der dieser Saison.',
      detail: 'Besuche {{value}} · Ticket\u00a0{{price}}',
      repricedDetail: 'Besuche {{value}} zu den neuen Tarifen · Ticket\u00a0{{price}}',
      edit: 'Nächstes Ticket für {{name}}',
      familyNote:
        'Den Familienpreis für Kinder gibt es nur mit dem Ticket eines Elternteils. Entscheide daher nach dem gemeinsamen Ergebnis.',
      destinations: 'Ziele, die zählen',
      destinationsHint: 'Schalte Ziele aus, für die du nicht bezahlt hättest',
      emptyMessage:
        'Trag die Besuche dieser Saison ein, um zu sehen, ob sich das nächste Ticket lohnt.',
    },
  },
});

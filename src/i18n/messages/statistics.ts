import { defineMessages } from '../defineMessages';

export const statistics = defineMessages({
  en: {
    saved: 'Total saved',
    roi: 'ROI',
    roiExplanation: '{{saved}} saved minus the pass price of {{price}}, as a share of that price.',
    roiUnavailable: 'Without a pass price there is no return to calculate.',
    visits: 'Visits',
    visitsExplanation: 'A shared visit counts once for everyone together and once for each person.',
    passPrice: 'Pass price',
    passPriceExplanation:
      'What the pass cost in this season; for everyone together, the sum of all passes.',
    discounts: 'Saved on top with discounts',
    discountsExplanation:
      'The amounts you noted with partner discounts, which are not part of the total or the ROI.',
    byCategory: 'Savings by category',
    emptyTitle: 'No visits yet',
    emptyMessage: 'The charts appear with the first visit of the season.',
    noSeasonTitle: 'No season yet',
    noSeasonMessage: 'Start a season to see what your pass is worth.',
    startSeason: 'Start a season',
    cumulative: 'Savings over the season',
    cumulativeSummary: 'Line chart: {{saved}} saved by {{date}}. {{status}}.',
    legendSaved: 'Saved',
    legendProjection: 'Projection',
    byMonth: 'Visits per month',
    bestMonth: 'Most saved in {{month}}: {{amount}}',
    topDestinations: 'Top destinations',
    roiByPerson: 'ROI per person',
    proTitle: 'See the whole season with Pro',
    proMessage:
      'Savings curve with projection, comparison with last season, visits per month and top destinations.',
  },
  de: {
    saved: 'Insgesamt gespart',
    roi: 'Rendite',
    roiExplanation: '{{saved}} gespart minus {{price}} Ticketpreis, als Anteil an diesem Preis.',
    roiUnavailable: 'Ohne Ticketpreis lässt sich keine Rendite berechnen.',
    visits: 'Besuche',
    visitsExplanation:
      'Ein gemeinsamer Besuch zählt einmal für alle zusammen und einmal pro Person.',
    passPrice: 'Ticketpreis',
    passPriceExplanation:
      'Was das Ticket in dieser Saison gekostet hat; für alle zusammen die Summe aller Tickets.',
    discounts: 'Zusätzlich mit Rabatten gespart',
    discountsExplanation:
      'Die Beträge, die du bei Partnerrabatten notiert hast; sie zählen weder zur Summe noch zur Rendite.',
    byCategory: 'Ersparnis nach Kategorie',
    emptyTitle: 'Noch keine Besuche',
    emptyMessage: 'Die Diagramme erscheinen mit dem ersten Besuch der Saison.',
    noSeasonTitle: 'Noch keine Saison',
    noSeasonMessage: 'Starte eine Saison, um zu sehen, was dein Ticket wert ist.',
    startSeason: 'Saison starten',
    cumulative: 'Ersparnis im Saisonverlauf',
    cumulativeSummary: 'Liniendiagramm: {{saved}} gespart bis {{date}}. {{status}}.',
    legendSaved: 'Gespart',
    legendProjection: 'Prognose',
    byMonth: 'Besuche pro Monat',
    bestMonth: 'Am meisten gespart im {{month}}: {{amount}}',
    topDestinations: 'Top-Ziele',
    roiByPerson: 'Rendite pro Person',
    proTitle: 'Die ganze Saison mit Pro',
    proMessage:
      'Sparkurve mit Prognose, Vergleich mit der Vorsaison, Besuche pro Monat und Top-Ziele.',
  },
});

import type { Category, Language, TicketType } from '../enums';
import { normalizeText } from '../textSearch';

/** The first two terms are what the English and the German export write; the rest is only read. */
type Terms = readonly [english: string, german: string, ...synonyms: string[]];

/** Drops units and punctuation: `Ersparnis (€)` and ` ERSPARNIS in EUR` become `ersparnis`. */
function normalizeTerm(text: string): string {
  return normalizeText(text.slice(0, 60).replace(/[([].*[)\]]/, ''))
    .replace(/( in)? (eur|euro|€)$/, '')
    .replace(/[^a-z0-9€#]|(?!^)[€#]/g, '');
}

function defineVocabulary<Value extends string>(termsByValue: Record<Value, Terms>) {
  const entriesByTerm = new Map(
    (Object.keys(termsByValue) as Value[]).flatMap((value) =>
      termsByValue[value].map((term, rank) => [normalizeTerm(term), { value, rank }] as const),
    ),
  );
  return {
    getTerm: (value: Value, language: Language) => termsByValue[value][language === 'en' ? 0 : 1],
    /** A lower `rank` is a more specific term. */
    findEntry: (text: string) => entriesByTerm.get(normalizeTerm(text)),
  };
}

const splitTerms = (text: string) => text.split(',');

export const columnVocabulary = defineVocabulary({
  date: ['Date', 'Datum', ...splitTerms('Besuchsdatum,Visit date,Wann,When,Tag,Day,Am')],
  destination: [
    'Destination',
    'Ziel',
    ...splitTerms('Ausflugsziel,Einrichtung,Anlage,Skigebiet,Venue,Facility,Resort,Attraction'),
    ...splitTerms('Place,Wo,Wohin,Where,Location,Ort,Ausflug,Aktivität,Activity,Was'),
  ],
  profile: [
    'Person',
    'Person',
    ...splitTerms('Profil,Profile,Wer,Who,Teilnehmer,Attendee,Attendees,Vorname,Name,Namen'),
    ...splitTerms('Wer war dabei,Dabei,Personen,People'),
  ],
  amount: [
    'Saved (€)',
    'Ersparnis (€)',
    ...splitTerms('Gespart,Erspart,Savings,Saving,Saved amount,Amount saved,Gesparter Betrag'),
    ...splitTerms('Betrag,Amount,Wert,Value,Euro,EUR,€'),
  ],
  price: [
    'Regular price',
    'Regulärer Preis',
    ...splitTerms('Normalpreis,Preis regulär,Preis ohne Freizeitticket,Preis ohne Ticket'),
    ...splitTerms('Eintrittspreis,Ticketpreis,Ticket price,Preis,Price,Preis pro Person,Eintritt'),
    ...splitTerms('Tageskarte,Liftkarte,Admission,Fare,Kosten,Cost'),
  ],
  paid: [
    'Paid',
    'Bezahlt',
    ...splitTerms('Gezahlt,Aufpreis,Aufzahlung,Preis mit Freizeitticket,Preis mit Ticket'),
  ],
  ticketType: ['Ticket', 'Ticket', 'Ticket type', 'Ticketart', 'Tickettyp', 'Altersgruppe'],
  category: ['Category', 'Kategorie'],
  companion: ['Companion', 'Begleitung', 'Begleitperson', 'Mit wem', 'Mit', 'With'],
  visitId: ['visitId', 'visitId'],
  ignored: [
    'Note',
    'Notiz',
    ...splitTerms('Notes,Notizen,Bemerkung,Bemerkungen,Anmerkung,Kommentar,Comment,Comments'),
    ...splitTerms('Season,Saison,Nr,No,#,Id,Wochentag,Weekday,Monat,Month,Wetter,Weather'),
  ],
});

export const ticketTypeVocabulary = defineVocabulary<TicketType>({
  adult: ['Adult', 'Erwachsene', 'Erwachsener', 'Erwachsen', 'Erw'],
  child: ['Child', 'Kind', 'Kinder', 'Kid'],
  youth: ['Youth', 'Jugend', 'Jugendliche', 'Jugendlicher', 'Teen'],
  senior: ['Senior', 'Senior', 'Seniorin', 'Senioren'],
  other: ['Other', 'Sonstige'],
});

export const categoryVocabulary = defineVocabulary<Category>({
  lift: ['Lift', 'Bergbahn', 'Bergbahnen', 'Seilbahn', 'Skilift', 'Skigebiet', 'Ski'],
  pool: ['Pool', 'Bad', 'Schwimmbad', 'Hallenbad', 'Freibad', 'Badesee', 'Therme'],
  ice_rink: ['Ice rink', 'Eislaufplatz', 'Eishalle', 'Eislaufen'],
  museum: ['Museum', 'Museum'],
  sauna: ['Sauna', 'Sauna'],
  other: ['Other', 'Sonstiges'],
});

const TOTAL_LABEL =
  /^(\w*summen?|gesamt\w*|insgesamt|ergebnis|(sub|grand )?totals?|sum)\b| (gesamt|total|ergebnis)$/;

export function isTotalLabel(text: string): boolean {
  return TOTAL_LABEL.test(normalizeText(text.slice(0, 60)));
}

export const HELP_TOPICS = [
  'savings',
  'roi',
  'fares',
  'limits',
  'family',
  'discounts',
  'seasons',
  'projection',
  'trips',
  'sync',
  'backup',
  'import',
  'pro',
] as const;
export type HelpTopic = (typeof HELP_TOPICS)[number];

export type CalendarService = object;

export type Permission = 'location' | 'photos' | 'calendar' | 'notifications';

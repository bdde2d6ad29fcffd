import { defineMessages } from '../defineMessages';

export const photos = defineMessages({
  en: {
    label: 'Photo (optional)',
    camera: 'Camera',
    library: 'Library',
    remove: 'Remove photo',
    view: 'View photo full screen',
    alt: 'Photo: {{title}}',
    denied: 'Access was denied. You can allow it in your phone’s settings.',
    failed: 'The photo could not be added.',
    savesWithout: 'The visit will be saved without a photo.',
    keepsCurrent: 'The visit keeps its current photo.',
  },
  de: {
    label: 'Foto (optional)',
    camera: 'Kamera',
    library: 'Galerie',
    remove: 'Foto entfernen',
    view: 'Foto im Vollbild ansehen',
    alt: 'Foto: {{title}}',
    denied: 'Der Zugriff wurde verweigert. Du kannst ihn in den Handy-Einstellungen erlauben.',
    failed: 'Das Foto konnte nicht übernommen werden.',
    savesWithout: 'Der Besuch wird ohne Foto gespeichert.',
    keepsCurrent: 'Der Besuch behält sein bisheriges Foto.',
  },
});

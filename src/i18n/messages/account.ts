import { defineMessages } from '../defineMessages';

export const account = defineMessages({
  en: {
    title: 'Account and sync',
    introTitle: 'Your visits on every phone',
    introMessage:
      'Log visits together and keep everything when you change phones. An account is free and optional.',
    unavailableTitle: 'Accounts are unavailable',
    unavailableMessage:
      'This version of the app keeps your data on this device only. Use a backup to move it to another phone.',
    email: 'Email address',
    password: 'Password',
    showPassword: 'Show password',
    hidePassword: 'Hide password',
    forgotPassword: 'Forgot your password?',
    resetSent: 'If there is an account for {{email}}, a link to set a new password is on its way.',
    privacyLink: 'How your data is used',
    signIn: {
      action: 'Sign in',
      passwordRule: 'Enter your password.',
      success: 'Signed in',
    },
    signUp: {
      action: 'Create account',
      passwordRule: 'Use at least {{minimum}} characters.',
      success: 'Account created',
    },
    authError: {
      invalidCredentials: 'The email address or password is wrong.',
      invalidEmail: 'Enter an address like name@example.com.',
      emailInUse: 'This address already has an account. Sign in instead.',
      weakPassword: 'This password is too easy to guess. Choose a stronger one.',
      tooManyRequests: 'Too many attempts. Try again in a few minutes.',
      userDisabled: 'This account has been disabled.',
      unreachable: 'The server cannot be reached. Check your connection and try again.',
      serverError: 'That did not work. Try again later.',
    },
    signOutReason: {
      accountDeleted: 'Your account has been deleted. The data on this device is still here.',
      tokenRevoked:
        'You were signed out, perhaps after a password change. Your data is still here. Sign in again to sync it.',
    },
    foreignData: {
      title: 'Data from another account',
      message:
        'The visits and photos on this device belong to another account. Add them to {{email}}? If you remove them, anything that is not in the other account is lost.',
      keep: 'Add to this account',
      remove: 'Remove from this device',
    },
    row: {
      signedOut: 'Not signed in',
      sessionEnded: 'You were signed out. Sync has stopped.',
    },
    phase: {
      offline: 'Offline',
      running: 'Syncing …',
      failed: 'Sync failed',
      pending: 'Waiting to sync',
      synced: 'Up to date',
    },
    lastSync: 'Last sync: {{time}}',
    neverSynced: 'Not synced yet',
    pendingCount_one: '{{count}} change waiting',
    pendingCount_other: '{{count, number}} changes waiting',
    syncNow: 'Sync now',
    progress: {
      records: '{{completedCount, number}} of {{totalCount, number}} entries',
      photos: 'Photos: {{completedCount, number}} of {{totalCount, number}}',
      unbounded: '{{completedCount, number}} entries so far',
    },
    failure: {
      offline: 'Everything is saved on this device and syncs once you are back online.',
      unreachable:
        'The server cannot be reached. Your changes are safe here, and the app keeps trying.',
      timeout:
        'The connection is too slow right now. Your changes are safe here, and the app keeps trying.',
      appOutdated:
        'Another device uses a newer version of Gipfelplus. Update the app to continue syncing.',
      deletionInProgress:
        'Deleting this account has not finished. Choose “Delete account” to complete it.',
      storageWrite: 'This device could not save the new data. Free up some storage space.',
      serverError:
        'The server has a problem. Your changes are safe here, and the app keeps trying.',
    },
    rejectedCount_one: '{{count}} change stays on this device',
    rejectedCount_other: '{{count, number}} changes stay on this device',
    rejection: {
      invalidRecord: 'The server could not read the content. Everything else is synced.',
      recordTooLarge: 'The content is too large. Shorten very long notes.',
      recordLimitReached: 'An account holds at most {{recordLimit, number}} entries.',
      invalidPhoto: 'A photo is damaged or too large. Replace it in its visit.',
      photoLimitReached: 'An account holds at most {{photoLimit, number}} photos.',
    },
    unavailablePhotoCount_one: '{{count}} photo arrives once the device that has it syncs.',
    unavailablePhotoCount_other:
      '{{count, number}} photos arrive once the device that has them syncs.',
    sectionTitle: 'Your account',
    sectionHint: 'Sign in with the same address on another phone to log visits together.',
    unsyncedWarning_one:
      '{{count}} change has not been synced. It is lost if you remove the data from this device.',
    unsyncedWarning_other:
      '{{count, number}} changes have not been synced. They are lost if you remove the data from this device.',
    signOut: {
      action: 'Sign out',
      title: 'Sign out?',
      message: 'Synced data stays in your account. Should it stay on this device too?',
      keep: 'Sign out and keep data',
      remove: 'Sign out and remove data',
      success: 'Signed out',
    },
    deletion: {
      action: 'Delete account',
      title: 'Delete your account?',
      message:
        'Your account and all its visits and photos are deleted from the server for good. You can keep the data on this device.',
      keep: 'Delete account only',
      remove: 'Delete account and data here',
      success: 'Account deleted',
      failure: 'Deleting your account did not finish. Check your connection and try again.',
    },
    deleteData: {
      action: 'Delete all data',
      hint: 'On this device only. Calendar entries stay.',
      title: 'Delete all data on this device?',
      signedInMessage:
        'All profiles, visits, trips and photos are removed from this device, and you are signed out. The copy in your account stays.',
      signedOutMessage:
        'All profiles, visits, trips and photos are removed from this device. Whatever is not synced or in a backup is lost for good.',
      success: 'Data deleted from this device',
    },
  },
  de: {
    title: 'Konto und Sync',
    introTitle: 'Deine Besuche auf jedem Handy',
    introMessage:
      'Trag Besuche mit deiner Familie ein und nimm beim Handywechsel alles mit. Das Konto ist gratis und freiwillig.',
    unavailableTitle: 'Konten sind nicht verfügbar',
    unavailableMessage:
      'Diese App-Version speichert deine Daten nur auf diesem Gerät. Mit einer Sicherung bringst du sie auf ein anderes Handy.',
    email: 'E-Mail-Adresse',
    password: 'Passwort',
    showPassword: 'Passwort anzeigen',
    hidePassword: 'Passwort verbergen',
    forgotPassword: 'Passwort vergessen?',
    resetSent:
      'Falls es ein Konto für {{email}} gibt, ist ein Link für ein neues Passwort unterwegs.',
    privacyLink: 'So werden deine Daten genutzt',
    signIn: {
      action: 'Anmelden',
      passwordRule: 'Gib dein Passwort ein.',
      success: 'Angemeldet',
    },
    signUp: {
      action: 'Konto erstellen',
      passwordRule: 'Verwende mindestens {{minimum}} Zeichen.',
      success: 'Konto erstellt',
    },
    authError: {
      invalidCredentials: 'E-Mail-Adresse oder Passwort stimmt nicht.',
      invalidEmail: 'Gib eine Adresse wie name@example.com ein.',
      emailInUse: 'Für diese Adresse gibt es schon ein Konto. Melde dich damit an.',
      weakPassword: 'Dieses Passwort ist zu leicht zu erraten. Wähle ein stärkeres.',
      tooManyRequests: 'Zu viele Versuche. Probier es in ein paar Minuten wieder.',
      userDisabled: 'Dieses Konto wurde gesperrt.',
      unreachable:
        'Der Server ist nicht erreichbar. Prüfe deine Verbindung und probier es noch einmal.',
      serverError: 'Das hat nicht geklappt. Probier es später noch einmal.',
    },
    signOutReason: {
      accountDeleted: 'Dein Konto wurde gelöscht. Die Daten auf diesem Gerät sind noch da.',
      tokenRevoked:
        'Du wurdest abgemeldet, vielleicht nach einer Passwortänderung. Deine Daten sind noch da. Melde dich wieder an, um sie zu synchronisieren.',
    },
    foreignData: {
      title: 'Daten aus einem anderen Konto',
      message:
        'Die Besuche und Fotos auf diesem Gerät gehören zu einem anderen Konto. Sollen sie zu {{email}} hinzugefügt werden? Wenn du sie entfernst, geht alles verloren, was nicht im anderen Konto liegt.',
      keep: 'Zu diesem Konto hinzufügen',
      remove: 'Vom Gerät entfernen',
    },
    row: {
      signedOut: 'Nicht angemeldet',
      sessionEnded: 'Du wurdest abgemeldet. Der Sync ist gestoppt.',
    },
    phase: {
      offline: 'Offline',
      running: 'Sync läuft …',
      failed: 'Sync fehlgeschlagen',
      pending: 'Sync steht aus',
      synced: 'Alles aktuell',
    },
    lastSync: 'Zuletzt: {{time}}',
    neverSynced: 'Noch nicht synchronisiert',
    pendingCount_one: '{{count}} Änderung wartet',
    pendingCount_other: '{{count, number}} Änderungen warten',
    syncNow: 'Jetzt synchronisieren',
    progress: {
      records: '{{completedCount, number}} von {{totalCount, number}} Einträgen',
      photos: 'Fotos: {{completedCount, number}} von {{totalCount, number}}',
      unbounded: 'Bisher {{completedCount, number}} Einträge',
    },
    failure: {
      offline:
        'Alles ist auf diesem Gerät gespeichert und wird synchronisiert, sobald du wieder online bist.',
      unreachable:
        'Der Server ist nicht erreichbar. Deine Änderungen sind hier gespeichert, und die App probiert es weiter.',
      timeout:
        'Die Verbindung ist gerade zu langsam. Deine Änderungen sind hier gespeichert, und die App probiert es weiter.',
      appOutdated:
        'Ein anderes Gerät nutzt eine neuere Version von Gipfelplus. Aktualisiere die App, um weiter zu synchronisieren.',
      deletionInProgress:
        'Das Löschen dieses Kontos ist nicht abgeschlossen. Wähle „Konto löschen“, um es zu beenden.',
      storageWrite:
        'Dieses Gerät konnte die neuen Daten nicht speichern. Gib etwas Speicherplatz frei.',
      serverError:
        'Der Server hat ein Problem. Deine Änderungen sind hier gespeichert, und die App probiert es weiter.',
    },
    rejectedCount_one: '{{count}} Änderung bleibt auf diesem Gerät',
    rejectedCount_other: '{{count, number}} Änderungen bleiben auf diesem Gerät',
    rejection: {
      invalidRecord: 'Der Server konnte den Inhalt nicht lesen. Alles andere wird synchronisiert.',
      recordTooLarge: 'Der Inhalt ist zu groß. Kürze sehr lange Notizen.',
      recordLimitReached: 'Ein Konto fasst höchstens {{recordLimit, number}} Einträge.',
      invalidPhoto: 'Ein Foto ist beschädigt oder zu groß. Ersetze es im Besuch.',
      photoLimitReached: 'Ein Konto fasst höchstens {{photoLimit, number}} Fotos.',
    },
    unavailablePhotoCount_one:
      '{{count}} Foto kommt, sobald das Gerät synchronisiert, auf dem es liegt.',
    unavailablePhotoCount_other:
      '{{count, number}} Fotos kommen, sobald das Gerät synchronisiert, auf dem sie liegen.',
    sectionTitle: 'Dein Konto',
    sectionHint:
      'Melde dich auf einem zweiten Handy mit derselben Adresse an, um gemeinsam einzutragen.',
    unsyncedWarning_one:
      '{{count}} Änderung ist noch nicht synchronisiert. Sie geht verloren, wenn du die Daten vom Gerät entfernst.',
    unsyncedWarning_other:
      '{{count, number}} Änderungen sind noch nicht synchronisiert. Sie gehen verloren, wenn du die Daten vom Gerät entfernst.',
    signOut: {
      action: 'Abmelden',
      title: 'Abmelden?',
      message:
        'Synchronisierte Daten bleiben in deinem Konto. Sollen sie auch auf diesem Gerät bleiben?',
      keep: 'Abmelden, Daten behalten',
      remove: 'Abmelden, Daten entfernen',
      success: 'Abgemeldet',
    },
    deletion: {
      action: 'Konto löschen',
      title: 'Konto löschen?',
      message:
        'Dein Konto wird mit allen Besuchen und Fotos endgültig vom Server gelöscht. Die Daten auf diesem Gerät kannst du behalten.',
      keep: 'Nur das Konto löschen',
      remove: 'Konto und Daten hier löschen',
      success: 'Konto gelöscht',
      failure:
        'Das Löschen deines Kontos wurde nicht abgeschlossen. Prüfe deine Verbindung und probier es noch einmal.',
    },
    deleteData: {
      action: 'Alle Daten löschen',
      hint: 'Nur auf diesem Gerät. Kalendereinträge bleiben.',
      title: 'Alle Daten auf diesem Gerät löschen?',
      signedInMessage:
        'Alle Profile, Besuche, Ausflüge und Fotos werden von diesem Gerät entfernt, und du wirst abgemeldet. Die Kopie in deinem Konto bleibt.',
      signedOutMessage:
        'Alle Profile, Besuche, Ausflüge und Fotos werden von diesem Gerät entfernt. Was weder synchronisiert noch gesichert ist, geht endgültig verloren.',
      success: 'Daten von diesem Gerät gelöscht',
    },
  },
});

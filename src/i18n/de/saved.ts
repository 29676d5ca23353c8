import type { saved as english } from '../en/saved';
import type { Translation } from '../types';

export const saved: Translation<typeof english> = {
  'storage.failure.failed': 'Speichern fehlgeschlagen',
  'storage.failure.tooLarge':
    'Speichern fehlgeschlagen. Deine Lösungen haben die Grenze von 1,5\u00a0MB erreicht. Lösche einige, um Platz zu schaffen.',
  'storage.failure.clearFailed':
    'Deine Daten konnten nicht gelöscht werden. Versuche es noch einmal.',
  'saved.save': 'Speichern',
  'saved.saved': 'Gespeichert',
  'saved.savedRename': 'Gespeichert. Titel ändern',
  'saved.saveTitle': 'Lösung speichern',
  'saved.saveDone': 'Lösung gespeichert',
  'saved.titleLabel': 'Titel (optional)',
  'saved.titleTooLong': 'Erlaubt sind {{limit}} Zeichen. Dieser Titel hat {{length}}.',
  'saved.rename': 'Umbenennen',
  'saved.renameTitle': 'Lösung umbenennen',
  'saved.segments': 'Liste',
  'saved.segment.saved': 'Gespeichert',
  'saved.segment.history': 'Verlauf',
  'saved.search': 'Lösungen durchsuchen',
  'saved.loading': 'Deine Lösungen werden geladen',
  'saved.emptySaved': 'Noch nichts gespeichert – löse eine Aufgabe und tippe auf „Speichern“.',
  'saved.emptyHistory': 'Hier erscheinen deine zuletzt gelösten Aufgaben.',
  'saved.browseTopics': 'Themen ansehen',
  'saved.noMatch':
    'Keine gespeicherte Lösung passt. Suche nach einem Titel, einem Thema oder einer Zahl.',
  'saved.readFailed':
    'Deine Lösungen konnten nicht gelesen werden. Es wurde nichts geändert oder gelöscht.',
  'saved.retry': 'Erneut versuchen',
  'saved.today': 'Heute',
  'saved.yesterday': 'Gestern',
  'saved.actions': 'Aktionen',
  'saved.delete': 'Löschen',
  'saved.deleteDone': 'Lösung gelöscht',
  'saved.undo': 'Rückgängig',
  'saved.historyLimit': 'Die letzten {{limit}} Aufgaben bleiben im Verlauf.',
  'saved.clearHistory': 'Verlauf löschen',
  'saved.clearHistoryTitle': 'Verlauf löschen?',
  'saved.clearHistoryMessage':
    'Deine zuletzt gelösten Aufgaben werden entfernt. Gespeicherte Lösungen bleiben erhalten.',
  'saved.clear': 'Löschen',
};

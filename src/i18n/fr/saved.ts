import type { saved as english } from '../en/saved';
import type { Translation } from '../types';

export const saved: Translation<typeof english> = {
  'storage.failure.failed': 'Enregistrement impossible',
  'storage.failure.tooLarge':
    'Enregistrement impossible. Tes solutions ont atteint la limite de 1,5 Mo. Supprimes-en pour faire de la place.',
  'storage.failure.clearFailed': 'Impossible de supprimer tes données. Réessaie.',
  'saved.save': 'Enregistrer',
  'saved.saved': 'Enregistrée',
  'saved.savedRename': 'Enregistrée. Modifier le titre',
  'saved.saveTitle': 'Enregistrer la solution',
  'saved.saveDone': 'Solution enregistrée dans le Carnet',
  'saved.titleLabel': 'Titre (facultatif)',
  'saved.titleTooLong': 'La limite est de {{limit}} caractères. Ce titre en a {{length}}.',
  'saved.rename': 'Renommer',
  'saved.renameTitle': 'Renommer la solution',
  'saved.segments': 'Liste',
  'saved.segment.saved': 'Enregistrées',
  'saved.segment.history': 'Historique',
  'saved.search': 'Chercher une solution',
  'saved.loading': 'Chargement de tes solutions',
  'saved.emptySaved':
    'Aucune solution enregistrée pour l’instant. Résous un problème, puis touche Enregistrer.',
  'saved.emptyHistory': 'Tes derniers problèmes apparaîtront ici.',
  'saved.browseTopics': 'Voir les chapitres',
  'saved.noMatch':
    'Aucune solution enregistrée ne correspond. Essaie un titre, un chapitre ou un nombre.',
  'saved.readFailed': 'Impossible de lire tes solutions. Rien n’a été modifié ni supprimé.',
  'saved.retry': 'Réessayer',
  'saved.today': 'Aujourd’hui',
  'saved.yesterday': 'Hier',
  'saved.actions': 'Actions',
  'saved.delete': 'Supprimer',
  'saved.deleteDone': 'Solution supprimée',
  'saved.undo': 'Annuler',
  'saved.historyLimit': 'Les {{limit}} derniers problèmes sont conservés.',
  'saved.clearHistory': 'Effacer l’historique',
  'saved.clearHistoryTitle': 'Effacer l’historique\u00a0?',
  'saved.clearHistoryMessage':
    'Tes derniers problèmes seront effacés. Tes solutions enregistrées sont conservées.',
  'saved.clear': 'Effacer',
};

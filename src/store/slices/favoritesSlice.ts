import { z } from 'zod/v3';
import type { SolverId } from '@/services/solver/catalog/sections';
import type { KeyFormat } from '@/services/storage/snapshot';
import { isFavoriteTopic } from '../helpers/entrySchemas';
import { reuseIfEqual } from '../helpers/reuseIfEqual';
import type { SliceContext } from '../types';

export interface FavoritesSlice {
  /** In the order in which they were added. */
  favorites: readonly SolverId[];
  toggleFavorite: (solverId: SolverId) => void;
}

const FAVORITES_FORMAT: KeyFormat<readonly unknown[]> = {
  key: 'favorites',
  schema: z.array(z.unknown()),
  emptyDocument: [],
};

export function createFavoritesSlice({ set, get, queue }: SliceContext): FavoritesSlice {
  const updateEntries = queue.registerKey(FAVORITES_FORMAT, (entries) => {
    const solverIds = new Set(entries.filter(isFavoriteTopic).map(({ solverId }) => solverId));
    set({ favorites: reuseIfEqual(get().favorites, [...solverIds]) });
  });
  return {
    favorites: [],
    toggleFavorite: (solverId) => {
      // The direction comes from the star that the user saw, which the stored list may contradict.
      const isAdding = !get().favorites.includes(solverId);
      const favorite = { solverId, addedAt: new Date().toISOString() };
      const isSameSolver = (entry: unknown): boolean =>
        isFavoriteTopic(entry) && entry.solverId === solverId;
      const write = updateEntries((entries) => {
        if (!isAdding) return entries.filter((entry) => !isSameSolver(entry));
        return entries.some(isSameSolver) ? entries : [...entries, favorite];
      });
      void get().trackWrite(write);
    },
  };
}

import { createStore } from 'zustand';

import type { Preferences } from '@/domain/preferences';

import type { Storage, StorageStatus } from './storage';

export type PreferencesState = Preferences & {
  storageStatus: StorageStatus;
  /** Applies a setting at once. If it cannot be saved, reverts it and resolves to false. */
  updatePreferences(changes: Partial<Preferences>): Promise<boolean>;
  /** Applies a value that is not a setting, such as a dismissed notice. It holds until the app closes if it cannot be saved. */
  recordPreferences(changes: Partial<Preferences>): void;
  dismissStorageNotice(): void;
};

export function createPreferencesStore(storage: Storage) {
  const savedPreferences = { ...storage.preferences };
  const saveChanges = (changes: Partial<Preferences>) =>
    storage.write(({ preferences }) => preferences.update(changes));

  return createStore<PreferencesState>((set) => ({
    ...storage.preferences,
    storageStatus: storage.status,

    async updatePreferences(changes) {
      set(changes);
      const isSaved = await saveChanges(changes);
      if (isSaved) Object.assign(savedPreferences, changes);
      // Also set after a success, because the failure of an earlier, overlapping write may have reverted these keys.
      set(Object.fromEntries(Object.entries(savedPreferences).filter(([key]) => key in changes)));
      return isSaved;
    },

    recordPreferences(changes) {
      set(changes);
      void saveChanges(changes);
    },

    dismissStorageNotice: () => set({ storageStatus: 'ok' }),
  }));
}

export type PreferencesStore = ReturnType<typeof createPreferencesStore>;

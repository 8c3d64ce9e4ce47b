import AsyncStorage from '@react-native-async-storage/async-storage';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

/** By account id, the time of the newest alert that they have seen on this device. */
export const useAlertsRead = create<Partial<Record<string, string>>>()(
  persist(() => ({}), { name: 'alerts-read', storage: createJSONStorage(() => AsyncStorage) }),
);

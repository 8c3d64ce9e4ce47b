import AsyncStorage from '@react-native-async-storage/async-storage';
import { uuid } from 'expo-modules-core';

const DEVICE_ID_KEY = 'device-id';

export function newId(): string {
  return uuid.v4().toLowerCase();
}

export async function loadDeviceId(): Promise<string> {
  const fresh = newId();
  try {
    const kept = await AsyncStorage.getItem(DEVICE_ID_KEY);
    if (kept) return kept;
    await AsyncStorage.setItem(DEVICE_ID_KEY, fresh);
  } catch (error) {
    console.warn('The device id could not be kept', error);
  }
  return fresh;
}

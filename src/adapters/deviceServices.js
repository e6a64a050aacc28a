import * as crypto from 'expo-crypto';
import * as fileSystem from 'expo-file-system';
import * as imageManipulator from 'expo-image-manipulator';
import * as imagePicker from 'expo-image-picker';
import * as sharing from 'expo-sharing';
import { Platform } from 'react-native';
import { createFileServices } from './fileServices';
import { createSystem } from './system';

export function createDeviceServices() {
  const logError = (error) => console.warn(error);
  return {
    ...createFileServices({ fileSystem, imagePicker, imageManipulator, sharing, crypto, platform: Platform.OS }),
    system: createSystem(logError),
    createId: () => crypto.randomUUID(),
    getTimestamp: () => new Date().toISOString(),
    logError,
  };
}

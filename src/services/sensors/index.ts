import { Accelerometer, Gyroscope } from 'expo-sensors';
import { Platform } from 'react-native';
import { phoneSource } from './phone-source';
import type { SensorSource } from './source';

export const sensors: SensorSource = phoneSource(
  Gyroscope,
  Accelerometer,
  Platform.OS === 'ios' ? 'ios' : 'android',
);

import { manufacturer, modelName } from 'expo-device';

const THIS_PHONE = { deviceModel: [manufacturer, modelName].join(' ').trim(), simulated: false };

/** The phone that checks, calibrations and laps are made on. */
export const useDevice = (): typeof THIS_PHONE => THIS_PHONE;

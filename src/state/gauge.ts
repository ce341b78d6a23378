import { addMinutes, differenceInDays, isAfter } from 'date-fns';
import type { ProngMark } from '@/lib/bracket/dimensions';
import type { SensorCalibration } from '@/lib/calibration/record';
import { LIMITS } from '@/lib/limits';
import type { PhoneCheckResult } from '@/lib/phone-check/result';
import { commit, platform } from './persistence/session';
import { calibrationSchema, phoneCheckSchema, type Calibration, type Device } from './records';
import { useData } from './store';

/** A clock that has just synced may step back a little. */
const CLOCK_STEP_MINUTES = 5;

type CalibrationState =
  'valid' | 'none' | NonNullable<Calibration['voidedBy']> | 'other-device' | 'future' | 'overdue';

export const isSameDevice = (a: Device, b: Device): boolean =>
  a.deviceModel === b.deviceModel && a.simulated === b.simulated;

/** Whole days. */
export const calibrationAgeDays = (calibration: Calibration, now = new Date()): number =>
  Math.max(0, differenceInDays(now, calibration.takenAt));

export function calibrationState(
  calibration: Calibration | null,
  device: Device,
  now = new Date(),
): CalibrationState {
  if (calibration === null) return 'none';
  if (calibration.voidedBy !== null) return calibration.voidedBy;
  if (!isSameDevice(calibration, device)) return 'other-device';
  if (isAfter(calibration.takenAt, addMinutes(now, CLOCK_STEP_MINUTES))) return 'future';
  return calibrationAgeDays(calibration, now) > LIMITS.calibrationDays ? 'overdue' : 'valid';
}

export const CALIBRATION_MESSAGES: Record<Exclude<CalibrationState, 'valid'>, string> = {
  none: 'Calibrate the phone in its bracket before you measure.',
  'prong-moved': 'The center prong has been moved since the calibration. Calibrate again.',
  'phone-removed': 'The phone has been out of the bracket since it was calibrated. Calibrate again.',
  'other-device': 'The calibration was made on a different phone. Calibrate this one.',
  future: 'The calibration is dated in the future. Check the phone’s date, then calibrate again.',
  overdue: `The calibration is over ${LIMITS.calibrationDays} days old. Calibrate again before you measure.`,
};

export function savePhoneCheck(result: PhoneCheckResult, device: Device): void {
  commit({ phoneCheck: phoneCheckSchema.parse({ ...result, ...device, takenAt: new Date().toISOString() }) });
}

/** Takes the place of the last one. */
export function saveCalibration(result: SensorCalibration, device: Device): void {
  const fields = { id: platform().newId(), takenAt: new Date().toISOString(), voidedBy: null };
  commit({ calibration: calibrationSchema.parse({ ...result, ...device, ...fields }) });
}

/** For when the phone has been taken out of the bracket: no lap starts until it is calibrated again. */
export function voidCalibration(): void {
  const { calibration } = useData.getState();
  if (calibration !== null) commit({ calibration: { ...calibration, voidedBy: 'phone-removed' } });
}

/** Moving the center prong can tilt the prong plane, so it ends the calibration. */
export function setProngMark(prongMark: ProngMark): void {
  const { calibration, settings } = useData.getState();
  if (prongMark === settings.prongMark) return;
  commit({
    ...(calibration && { calibration: { ...calibration, voidedBy: 'prong-moved' } }),
    settings: { ...settings, prongMark },
  });
}

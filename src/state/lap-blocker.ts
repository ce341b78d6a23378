import { differenceInMinutes } from 'date-fns';
import { isViewOnlyVehicle, planRights } from '@/lib/plans/rights';
import { CALIBRATION_MESSAGES, calibrationState, isSameDevice } from './gauge';
import type { Device, PhoneCheck } from './records';
import type { DataState } from './store';

/** Later than this the car has probably been driven or adjusted, and two laps no longer describe one state. */
const RIM_CHECK_WITHIN_HOURS = 2;

interface LapRequest {
  vehicleId: string;
  device: Device;
  /** The alignment that this lap is to be the rim check of. */
  rimCheckOf?: string;
}

export interface LapBlocker {
  /** The screen that clears it, if there is one. */
  remedy: 'phone-check' | 'calibrate' | 'plans' | null;
  message: string;
}

/** Why an alignment can no longer have a rim check, or null if it can. */
export function rimCheckRefusal(
  { alignments }: DataState,
  alignmentId: string,
  now = new Date(),
): string | null {
  const position = alignments.findIndex(({ id }) => id === alignmentId);
  const first = alignments[position];
  if (first?.state !== 'complete') return 'A rim check needs a complete lap.';
  if (first.rimChecked) return 'This alignment already has its rim check.';
  const isSuperseded = alignments
    .slice(position + 1)
    .some(({ vehicleId, state }) => vehicleId === first.vehicleId && state === 'complete');
  return isSuperseded || Math.abs(differenceInMinutes(now, first.startedAt)) > 60 * RIM_CHECK_WITHIN_HOURS
    ? `A rim check must follow the vehicle’s latest lap within ${RIM_CHECK_WITHIN_HOURS} hours.`
    : null;
}

/** Why this phone can neither measure nor be calibrated, or null if it can. */
export function phoneBlocker(phoneCheck: PhoneCheck | null, device: Device): LapBlocker | null {
  if (phoneCheck === null || phoneCheck.verdict === 'retry' || !isSameDevice(phoneCheck, device)) {
    return { remedy: 'phone-check', message: 'Run Phone Check first, to see that this phone can measure.' };
  }
  if (phoneCheck.verdict === 'fail') {
    return {
      remedy: 'phone-check',
      message: ['This phone failed Phone Check.', ...phoneCheck.reasons].join(' '),
    };
  }
  return null;
}

function planRefusal(data: DataState, position: number, isRimCheck: boolean, now: Date): string | null {
  const rights = planRights(data.entitlement, now);
  if (rights.plan === null) return 'Your plan could not be read. Restore your purchases, or reopen the app.';
  if (isViewOnlyVehicle(rights, position)) return `This vehicle is view-only on the ${rights.name} plan.`;
  return rights.canMeasure || isRimCheck
    ? null
    : 'You have used the free alignment. Choose a plan to measure again.';
}

/**
 * Why a lap cannot start, or null if it can. The phone comes first, so that nobody pays for a plan that their
 * phone cannot use; the plan comes before the calibration, so that nobody calibrates for nothing.
 */
export function lapBlocker(data: DataState, request: LapRequest, now = new Date()): LapBlocker | null {
  const { vehicleId, device, rimCheckOf } = request;
  const position = data.vehicles.findIndex(({ id }) => id === vehicleId);
  if (position < 0) return { remedy: null, message: 'This vehicle is no longer on the phone.' };

  if (rimCheckOf !== undefined) {
    const ofVehicle = data.alignments.filter((alignment) => alignment.vehicleId === vehicleId);
    const message = rimCheckRefusal({ ...data, alignments: ofVehicle }, rimCheckOf, now);
    if (message !== null) return { remedy: null, message };
  }

  const ofPhone = phoneBlocker(data.phoneCheck, device);
  if (ofPhone !== null) return ofPhone;

  const message = planRefusal(data, position, rimCheckOf !== undefined, now);
  if (message !== null) return { remedy: 'plans', message };

  const state = calibrationState(data.calibration, device, now);
  return state === 'valid' ? null : { remedy: 'calibrate', message: CALIBRATION_MESSAGES[state] };
}

import type { ReactElement } from 'react';

/** A phone has no simulator: only the web build has these two. */
export const SimulatorMark = (): ReactElement | null => null;

export const SimulatorControls = (): ReactElement | null => null;

import { NO_INTERRUPTION } from './CallScheduler';
import { Simulation } from './Simulation';
import { CURRENT_SECRET, type Action, type DeviceEvent, type Sequence, type Step } from './steps';

function createFaultlessStep(event: DeviceEvent, ...actions: Action[]): Step {
  return {
    event,
    actions,
    startInterruption: NO_INTERRUPTION,
    actionInterruption: NO_INTERRUPTION,
  };
}

/** Every sequence ends with a restart, the longest lockout and the administrator's secrets. */
const FINAL_STEPS = [
  createFaultlessStep({ type: 'kill' }),
  createFaultlessStep(
    { type: 'advanceTime', deltaMs: 600_000 },
    { type: 'enterPin', secret: CURRENT_SECRET },
    { type: 'enterCode', secret: CURRENT_SECRET },
  ),
];

/** Rejects with the first invariant that `sequence` breaks. */
export async function runSequence({ initialKiosk, steps }: Sequence): Promise<void> {
  const simulation = new Simulation(initialKiosk);
  for (const step of [...steps, ...FINAL_STEPS]) {
    await simulation.runStep(step);
  }
}

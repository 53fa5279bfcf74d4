import { onNewPhone, onProcessEnd } from './phone';

const never = () => new Promise(() => {});

let plan;
let dead;
let processNumber = 0;

/** Every file and SQL call is a step, which a test can make fail or be the app's last. */
export const faults = {
  /** The steps taken so far, such as `sql COMMIT` or `mv /from /to`. */
  steps: [],
  /** The step that the planned fault hit, or null while it has not. */
  struck: null,

  /** `at` counts steps from now, starting at 1, or is a pattern for the step's text. */
  failAt(at) {
    arm({ at });
  },

  /** Resolves at the kill. The step stops half way and no call is answered until a restart. */
  killAt(at) {
    return new Promise(onKill => arm({ at, onKill }));
  },

  disarm() {
    plan = null;
  },
};

function arm(fault) {
  plan = { ...fault, from: faults.steps.length };
  faults.struck = null;
}

function isDue(label) {
  return typeof plan.at === 'number'
    ? faults.steps.length - plan.from === plan.at
    : plan.at.test(label);
}

/** Answers a native call later, as the bridge does, and never answers a process that has ended. */
export async function nativeCall(run) {
  const caller = processNumber;
  await null;
  return dead || caller !== processNumber ? never() : run();
}

/** `halfway` leaves what the call leaves when it is interrupted. */
export function step(label, run, halfway = () => {}) {
  return nativeCall(() => {
    faults.steps.push(label);
    if (!plan || !isDue(label)) {
      return run();
    }
    const { onKill } = plan;
    plan = null;
    faults.struck = label;
    halfway();
    if (!onKill) {
      throw Object.assign(new Error(`I/O error in ${label}`), {
        code: 'EUNSPECIFIED',
      });
    }
    dead = true;
    onKill();
    return never();
  });
}

onProcessEnd(() => {
  processNumber += 1;
  dead = false;
});

onNewPhone(() => {
  plan = null;
  faults.steps = [];
  faults.struck = null;
});

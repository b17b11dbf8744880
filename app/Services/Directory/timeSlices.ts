import type {Steps} from '../../Search';

/** Half a frame, in milliseconds. */
const SLICE = 8;

/** Lets waiting touches, keystrokes and drawing go first. */
export function giveWay(): Promise<void> {
  return new Promise(resolve => setTimeout(resolve, 0));
}

export async function inTimeSlices<Result>(
  steps: Steps<Result>,
): Promise<Result> {
  let sliceStart = Date.now();
  for (;;) {
    const step = steps.next();
    if (step.done) return step.value;
    if (Date.now() - sliceStart >= SLICE) {
      await giveWay();
      sliceStart = Date.now();
    }
  }
}

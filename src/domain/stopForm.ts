import * as v from 'valibot';
import { MAX_GROUP_SIZE } from './limits';
import { COUNT_DIRECTIONS, COUNT_MODES, type StopSetup } from './types';

export type GroupSizeError = 'invalidGroupSize' | 'groupSizeRequired';

export interface StopFormValues extends Omit<StopSetup, 'groupSize'> {
  groupSize: string;
}

export function toStopFormValues({ name, direction, mode, groupSize }: StopSetup): StopFormValues {
  return { name, direction, mode, groupSize: groupSize?.toString() ?? '' };
}

/** `initialGroupSize` stays valid outside 1–999, because the guide did not type it. */
export function createStopFormSchema(
  initialGroupSize: number | null,
): v.GenericSchema<StopFormValues, StopSetup> {
  const isAccepted = (text: string) =>
    text === '' || text === initialGroupSize?.toString() || isTypedGroupSize(text);
  return v.pipe(
    v.object({
      name: v.pipe(v.string(), v.trim()),
      direction: v.picklist(COUNT_DIRECTIONS),
      mode: v.picklist(COUNT_MODES),
      groupSize: v.pipe(
        v.string(),
        v.trim(),
        v.check(isAccepted, 'invalidGroupSize' satisfies GroupSizeError),
        v.transform(text => (text === '' ? null : Number(text))),
      ),
    }),
    v.forward(
      v.check(
        ({ direction, groupSize }) => direction === 'up' || groupSize !== null,
        'groupSizeRequired' satisfies GroupSizeError,
      ),
      ['groupSize'],
    ),
  );
}

/** Returns the group size field's text after a press on plus or minus. Below 1 it is empty. */
export function stepGroupSize(text: string, delta: 1 | -1): string {
  const groupSize = (Number.parseInt(text, 10) || 0) + delta;
  if (delta === 1 && groupSize > MAX_GROUP_SIZE) {
    return text;
  }
  return groupSize < 1 ? '' : String(Math.min(groupSize, MAX_GROUP_SIZE));
}

function isTypedGroupSize(text: string): boolean {
  return /^\d+$/.test(text) && Number(text) >= 1 && Number(text) <= MAX_GROUP_SIZE;
}

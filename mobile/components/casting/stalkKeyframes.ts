import { STALK_COUNT, STALKS_PER_GROUP, type StalkDivision } from '@/domain/yarrow';
import { stalkDurations } from '@/theme';

// Lengths are in canvas units. The origin is the middle of the canvas's top edge.
export const CANVAS_WIDTH = 288;
export const CANVAS_HEIGHT = 116;
export const STALK_WIDTH = 6;
export const STALK_LENGTH = 84;
const GROUP_PITCH = 31;
const REMOVED_GROUP_PITCH = 96;
const SPLIT_OFFSET = 68;
/** From a stalk's centre to the point that it rotates about in a fan. */
const PIVOT_DISTANCE = 10;

const SORT_START_TIME = stalkDurations.gather + stalkDurations.split;
export const DIVISION_DURATION_MS = SORT_START_TIME + stalkDurations.sortStagger + stalkDurations.sort;

/** The position of a stalk's centre, and its clockwise rotation from upright. */
export interface StalkPose {
  x: number;
  y: number;
  degrees: number;
}

export interface StalkKeyframe extends StalkPose {
  /** Milliseconds since the start of the division. */
  time: number;
}

/** Returns `count` offsets that are one apart and centred on 0. */
function getCenteredOffsets(count: number): number[] {
  return Array.from({ length: count }, (_, index) => index - (count - 1) / 2);
}

export function createFanPoses(stalkCount: number, centerX: number, degreesPerStalk: number): StalkPose[] {
  return getCenteredOffsets(stalkCount).map((offset) => {
    const degrees = offset * degreesPerStalk;
    const radians = (degrees * Math.PI) / 180;
    return {
      x: centerX + offset * 0.3 + PIVOT_DISTANCE * Math.sin(radians),
      y: CANVAS_HEIGHT / 2 + PIVOT_DISTANCE * (1 - Math.cos(radians)),
      degrees,
    };
  });
}

const INITIAL_POSES = createFanPoses(STALK_COUNT, 0, 2.2);
const GATHERED_POSES = createFanPoses(STALK_COUNT, 0, 0.2);

function createSplitPoses(leftCount: number): StalkPose[] {
  return [
    ...createFanPoses(leftCount, -SPLIT_OFFSET, 2.4),
    ...createFanPoses(STALK_COUNT - leftCount, SPLIT_OFFSET, 2.4),
  ];
}

/** The remaining stalks stand in groups of four, above one horizontal group for each round's removed stalks. */
function createSortedPoses({ removedCounts, lineValue }: StalkDivision): StalkPose[] {
  const remainingPoses = getCenteredOffsets(lineValue).flatMap((groupOffset) =>
    getCenteredOffsets(STALKS_PER_GROUP).map((offset) => ({
      x: groupOffset * GROUP_PITCH + offset * 4,
      y: STALK_LENGTH / 2,
      degrees: offset * 2.6,
    })),
  );
  const removedPoses = removedCounts.flatMap((removedCount, roundIndex) =>
    getCenteredOffsets(removedCount).map((offset) => ({
      x: (roundIndex - 1) * REMOVED_GROUP_PITCH,
      y: CANVAS_HEIGHT - 13,
      degrees: 90 + offset * 3.6,
    })),
  );
  // Ordering from left to right, like the fans, keeps the stalks' paths from crossing.
  return [...remainingPoses, ...removedPoses].sort((first, second) => first.x - second.x);
}

/** When the stalk that is `fraction` of the way from left to right reaches its final position. */
export function getLandingTime(fraction: number): number {
  return SORT_START_TIME + fraction * stalkDurations.sortStagger + stalkDurations.sort;
}

/**
 * Returns each stalk's keyframes for the last of `divisions`: from the previous result the stalks are gathered, split
 * in two, and sorted into the new result. Without a division, they end in the initial fan.
 */
export function createStalkKeyframes(divisions: StalkDivision[]): StalkKeyframe[][] {
  const [startPoses, endPoses] = [divisions.at(-2), divisions.at(-1)].map((division) =>
    division ? createSortedPoses(division) : INITIAL_POSES,
  );
  // The split point is decorative. It differs from line to line, between 19 and 29.
  const splitPoses = createSplitPoses(19 + ((divisions.length * 7) % 11));
  return startPoses.map((startPose, index) => {
    const landingTime = getLandingTime((index + 1) / STALK_COUNT);
    return [
      { ...startPose, time: 0 },
      { ...GATHERED_POSES[index], time: stalkDurations.gather },
      { ...splitPoses[index], time: SORT_START_TIME },
      { ...splitPoses[index], time: landingTime - stalkDurations.sort },
      { ...endPoses[index], time: landingTime },
    ];
  });
}

/** Returns the pose at `time`, eased in and out between consecutive keyframes, and constant outside them. */
export function interpolatePose(keyframes: StalkKeyframe[], time: number): StalkPose {
  'worklet';
  const nextIndex = keyframes.findIndex((keyframe) => keyframe.time > time);
  if (nextIndex === -1) return keyframes[keyframes.length - 1];
  if (nextIndex === 0) return keyframes[0];
  const previous = keyframes[nextIndex - 1];
  const next = keyframes[nextIndex];
  const weight = (1 - Math.cos((Math.PI * (time - previous.time)) / (next.time - previous.time))) / 2;
  return {
    x: previous.x + weight * (next.x - previous.x),
    y: previous.y + weight * (next.y - previous.y),
    degrees: previous.degrees + weight * (next.degrees - previous.degrees),
  };
}

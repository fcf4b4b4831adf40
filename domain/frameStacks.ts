import type {Frame, ProjectDocument} from './project';
import {getCurrentAlignment} from './projectDocument';

export type FrameFlag =
  | 'excluded'
  | 'unreadable'
  | 'unused'
  | 'poorlyAligned'
  | 'nearGap';

/** One frame, or the exposures of one bracket with the middle one first. */
export interface FrameStack {
  frames: Frame[];
  /** Counts from 1 in the project. */
  number: number;
  /** Why the stack needs the user's attention. */
  flag: FrameFlag | null;
}

/** Later entries take precedence. */
const getFlagsByFrameId = (
  document: ProjectDocument,
): Map<string, FrameFlag> => {
  const {
    groups = [],
    unusedFrameIds = [],
    unreadableFrames = [],
  } = getCurrentAlignment(document) ?? {};
  const frameIdsByFlag: [FrameFlag, string[]][] = [
    [
      'nearGap',
      groups.flatMap(({gaps}) =>
        gaps.map(({nearestFrameId}) => nearestFrameId),
      ),
    ],
    [
      'poorlyAligned',
      groups.flatMap(({poorlyAlignedFrameIds}) => poorlyAlignedFrameIds),
    ],
    ['unused', unusedFrameIds],
    ['unreadable', unreadableFrames.map(({frameId}) => frameId)],
  ];
  return new Map(
    frameIdsByFlag.flatMap(([flag, frameIds]) =>
      frameIds.map(frameId => [frameId, flag] as const),
    ),
  );
};

/** A captured bracket shares a target; an imported one is known from the last alignment. */
export const listFrameStacks = (document: ProjectDocument): FrameStack[] => {
  const brackets =
    document.alignment?.groups.flatMap(group => group.brackets) ?? [];
  const bracketKeys = new Map(
    brackets.flatMap(frameIds =>
      frameIds.map(frameId => [frameId, frameIds[0]] as const),
    ),
  );
  const framesByKey = new Map<string, Frame[]>();
  for (const frame of document.frames) {
    const key = frame.targetId ?? bracketKeys.get(frame.id) ?? frame.id;
    framesByKey.set(key, [...(framesByKey.get(key) ?? []), frame]);
  }

  const flags = getFlagsByFrameId(document);
  return [...framesByKey.values()].map((frames, index) => ({
    number: index + 1,
    frames: frames.sort(
      (first, second) => first.exposureIndex - second.exposureIndex,
    ),
    flag: frames.every(({isExcluded}) => isExcluded)
      ? 'excluded'
      : frames.map(({id}) => flags.get(id)).find(Boolean) ?? null,
  }));
};

export interface StackSection {
  /** Null for the frames that are in no group, and for all frames until they are aligned. */
  groupId: string | null;
  stacks: FrameStack[];
}

/** Returns one section for each group, then one for the other frames; none is empty. */
export const listStackSections = (
  document: ProjectDocument,
): StackSection[] => {
  const stacks = listFrameStacks(document);
  const groupIds =
    getCurrentAlignment(document)?.groups.map(({id}) => id) ?? [];
  const getGroupId = ({frames}: FrameStack): string | null =>
    groupIds.find(id => frames.some(({groupId}) => groupId === id)) ?? null;
  return [...groupIds, null]
    .map(groupId => ({
      groupId,
      stacks: stacks.filter(stack => getGroupId(stack) === groupId),
    }))
    .filter(section => section.stacks.length > 0);
};

/** Splits `items` into rows of at most `columnCount`. */
export const splitIntoRows = <Item>(
  items: Item[],
  columnCount: number,
): Item[][] =>
  Array.from({length: Math.ceil(items.length / columnCount)}, (_, rowIndex) =>
    items.slice(rowIndex * columnCount, (rowIndex + 1) * columnCount),
  );

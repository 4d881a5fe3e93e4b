import type { BlockRecord } from '../../shared/platform';

export interface BlockGroup {
  packageName: string;
  blockCount: number;
  lastTimestamp: number;
  /** The blocked screens, most recent first. */
  classNames: string[];
}

/** Takes records oldest first and returns groups most recent first. */
export function groupBlocks(records: BlockRecord[]): BlockGroup[] {
  const groups = new Map<string, BlockGroup>();
  for (const { packageName, className, timestamp } of [...records].reverse()) {
    const group = groups.get(packageName) ?? {
      packageName,
      blockCount: 0,
      lastTimestamp: timestamp,
      classNames: [],
    };
    group.blockCount += 1;
    if (className !== null && !group.classNames.includes(className)) {
      group.classNames.push(className);
    }
    groups.set(packageName, group);
  }
  return [...groups.values()];
}

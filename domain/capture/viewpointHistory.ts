import {clampNumber, type Quaternion} from '../geometry';
import {measureMotionDeg, type Viewpoint} from './viewpoint';

/** Longer than the slowest bracket takes from its first exposure to its verdict. */
const RETENTION_MS = 30_000;
/** Long enough to average out sensor noise, short enough for the meter to feel immediate. */
const SPEED_WINDOW_MS = 100;

interface Entry {
  timestampMs: number;
  viewpoint: Viewpoint;
}

const interpolate = (from: number, to: number, fraction: number): number =>
  from + (to - from) * fraction;

/** Linear interpolation is exact enough between samples a few degrees apart. */
const interpolateOrientation = (
  from: Quaternion,
  to: Quaternion,
  fraction: number,
): Quaternion => {
  // q and −q are the same rotation, and a sensor may switch between them.
  const sign =
    from.x * to.x + from.y * to.y + from.z * to.z + from.w * to.w < 0 ? -1 : 1;
  const x = interpolate(from.x, sign * to.x, fraction);
  const y = interpolate(from.y, sign * to.y, fraction);
  const z = interpolate(from.z, sign * to.z, fraction);
  const w = interpolate(from.w, sign * to.w, fraction);
  const length = Math.hypot(x, y, z, w);
  return {x: x / length, y: y / length, z: z / length, w: w / length};
};

/** The recent viewpoints, since a photo and its exposure time arrive well after the exposure. */
export class ViewpointHistory {
  private entries: Entry[];

  constructor(timestampMs: number, viewpoint: Viewpoint) {
    this.entries = [{timestampMs, viewpoint}];
  }

  append(timestampMs: number, viewpoint: Viewpoint): void {
    this.entries.push({timestampMs, viewpoint});
    // Trimming in batches keeps the cost of a sample constant.
    if (timestampMs - this.entries[0].timestampMs > 2 * RETENTION_MS) {
      this.entries = this.entries.slice(
        this.findIndexAtOrBefore(timestampMs - RETENTION_MS),
      );
    }
  }

  /** Outside the recorded time, returns the nearest viewpoint. */
  getViewpointAt(timestampMs: number): Viewpoint {
    const index = this.findIndexAtOrBefore(timestampMs);
    const before = this.entries[index];
    const after = this.entries.at(index + 1);
    if (!after || after.timestampMs === before.timestampMs) {
      return before.viewpoint;
    }
    const fraction = clampNumber(
      (timestampMs - before.timestampMs) /
        (after.timestampMs - before.timestampMs),
      0,
      1,
    );
    const from = before.viewpoint;
    const to = after.viewpoint;
    return {
      orientation: interpolateOrientation(
        from.orientation,
        to.orientation,
        fraction,
      ),
      position: {
        x: interpolate(from.position.x, to.position.x, fraction),
        y: interpolate(from.position.y, to.position.y, fraction),
        z: interpolate(from.position.z, to.position.z, fraction),
      },
    };
  }

  measureSpeedDegPerS(): number {
    const latest = this.entries[this.entries.length - 1];
    const earlier = this.getViewpointAt(latest.timestampMs - SPEED_WINDOW_MS);
    return (
      (measureMotionDeg(earlier, latest.viewpoint) * 1000) / SPEED_WINDOW_MS
    );
  }

  /** Returns the farthest that the camera strayed from its viewpoint at `startMs`. */
  measureDriftDeg(startMs: number, endMs: number): number {
    const start = this.getViewpointAt(startMs);
    const viewpoints = this.entries
      .filter(({timestampMs}) => timestampMs > startMs && timestampMs < endMs)
      .map(({viewpoint}) => viewpoint);
    return Math.max(
      ...[...viewpoints, this.getViewpointAt(endMs)].map(viewpoint =>
        measureMotionDeg(start, viewpoint),
      ),
    );
  }

  /** Returns 0 if every entry is later. */
  private findIndexAtOrBefore(timestampMs: number): number {
    let index = this.entries.length - 1;
    while (index > 0 && this.entries[index].timestampMs > timestampMs) {
      index -= 1;
    }
    return index;
  }
}

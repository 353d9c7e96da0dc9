import { describe, expect, it } from 'vitest';
import { NO_MOTION } from '../src/live/motion';
import { SpineTracker } from '../src/live/SpineTracker';

function createSpine(x: number, title?: string) {
  return {
    box: { x, y: 500, length: 600, thickness: 60, angle: Math.PI / 2 },
    phrases: [title ?? 'unreadable'],
    match: title ? { wantedBookId: title, title, confidence: 1, doubtful: false } : null,
  };
}

/** Returns the titles shown after each frame. */
function trackFrames(frames: ReturnType<typeof createSpine>[][]): string[] {
  const tracker = new SpineTracker();
  return frames.map((spines) =>
    tracker
      .update(spines, NO_MOTION)
      .flatMap(({ match }) => match?.title ?? [])
      .join(),
  );
}

const DUNE = createSpine(100, 'Dune');
const EMMA = createSpine(100, 'Emma');
const UNMATCHED = createSpine(100);

describe('SpineTracker', () => {
  it('shows a match from its second consecutive frame', () => {
    expect(trackFrames([[DUNE], [DUNE]])).toEqual(['', 'Dune']);
  });

  it('does not show a match that comes on alternate frames', () => {
    expect(trackFrames([[DUNE], [UNMATCHED], [DUNE]])).toEqual(['', '', '']);
  });

  it('counts frames for each spine, not for each title', () => {
    expect(trackFrames([[DUNE], [createSpine(400, 'Dune')]])).toEqual(['', '']);
  });

  it('keeps a shown match through one missed frame', () => {
    expect(trackFrames([[DUNE], [DUNE], [], [DUNE]])).toEqual(['', 'Dune', 'Dune', 'Dune']);
  });

  it('drops a shown match after two missed frames', () => {
    expect(trackFrames([[DUNE], [DUNE], [], []])).toEqual(['', 'Dune', 'Dune', '']);
  });

  it('changes the title once the new one has held for two frames', () => {
    expect(trackFrames([[DUNE], [DUNE], [EMMA], [EMMA]])).toEqual(['', 'Dune', 'Dune', 'Emma']);
  });

  it('does not count a spine again when it returns to view', () => {
    const tracker = new SpineTracker();
    for (const spines of [[DUNE], [DUNE], [], [], [], [DUNE], [DUNE]])
      tracker.update(spines, NO_MOTION);

    expect(tracker.getSpineCount()).toBe(1);
  });

  it("keeps ids when each book moves into its neighbour's position", () => {
    const tracker = new SpineTracker();
    const before = tracker.update([createSpine(100), createSpine(160)], NO_MOTION);
    const after = tracker.update([createSpine(160), createSpine(220)], {
      ...NO_MOTION,
      shiftX: 60,
    });

    expect(after.map(({ id }) => id)).toEqual(before.map(({ id }) => id));
  });
});

import type { TitleMatch } from '@spinehound/logic';
import { getArea, getIntersectionArea } from '../geometry';
import type { SpineText } from '../spines/toSpineRead';
import { moveBox, type Motion } from './motion';

type Spine = SpineText & { match: TitleMatch | null };

export interface Track extends SpineText {
  id: number;
  /** The match that the screen shows. */
  match: TitleMatch | null;
}

interface TrackState extends Track {
  /** The book that matched in the previous frame. */
  previousBookId: string | undefined;
  /** Consecutive frames that lacked the shown match. */
  missCount: number;
}

const MAX_MISS_COUNT = 1;
/** A spine continues a track when they share this much of the smaller one. */
const MIN_OVERLAP = 0.5;

/** Gives spines stable ids, and shows a match once a spine has had it in two consecutive frames. */
export class SpineTracker {
  private tracks: TrackState[] = [];
  private nextId = 1;
  private mergedCount = 0;

  /** How many different spines have been seen. */
  getSpineCount(): number {
    return this.nextId - 1 - this.mergedCount;
  }

  /** `motion` leads from the previous frame to this one. */
  update(spines: Spine[], motion: Motion): Track[] {
    const previous = this.tracks.map((track) => ({ ...track, box: moveBox(track.box, motion) }));
    const pairs = findOverlaps(previous, spines);
    const trackBySpine = new Map<Spine, TrackState>();
    const unpaired = new Set(previous);
    for (const { track, spine } of pairs) {
      if (!trackBySpine.has(spine) && unpaired.delete(track)) trackBySpine.set(spine, track);
    }
    // A track that another one's spine has absorbed was a part of that book.
    for (const { track } of pairs) if (unpaired.delete(track)) this.mergedCount++;

    this.tracks = [
      ...spines.map((spine) =>
        advanceTrack(trackBySpine.get(spine) ?? this.createTrack(spine), spine),
      ),
      ...[...unpaired]
        .map((track) => advanceTrack(track, { ...track, match: null }))
        .filter((track) => track.match),
    ];
    return this.tracks;
  }

  private createTrack({ box, phrases }: Spine): TrackState {
    return {
      id: this.nextId++,
      box,
      phrases,
      match: null,
      previousBookId: undefined,
      missCount: 0,
    };
  }
}

/** Returns the overlapping pairs: those with the same book first, then the closest fits. */
function findOverlaps(tracks: TrackState[], spines: Spine[]) {
  const pairs: { track: TrackState; spine: Spine; score: number }[] = [];
  for (const track of tracks) {
    for (const spine of spines) {
      const intersection = getIntersectionArea(track.box, spine.box);
      if (intersection === 0) continue;
      const areas = [getArea(track.box), getArea(spine.box)];
      if (intersection < MIN_OVERLAP * Math.min(...areas)) continue;
      const isSameBook = !!spine.match && spine.match.wantedBookId === track.previousBookId;
      pairs.push({ track, spine, score: Number(isSameBook) + intersection / Math.max(...areas) });
    }
  }
  return pairs.sort((left, right) => right.score - left.score);
}

function advanceTrack(track: TrackState, { box, phrases, match }: Spine): TrackState {
  const bookId = match?.wantedBookId;
  const isConfirmed =
    !!match && (bookId === track.previousBookId || bookId === track.match?.wantedBookId);
  const missCount = isConfirmed ? 0 : track.missCount + 1;
  const survivingMatch = missCount <= MAX_MISS_COUNT ? track.match : null;
  return {
    id: track.id,
    box,
    phrases,
    match: isConfirmed ? match : survivingMatch,
    previousBookId: bookId,
    missCount,
  };
}

import type { TitleMatch } from '@spinehound/logic';
import { getArea, getIntersectionArea } from '../geometry';
import type { SpineText } from '../spines/toSpineRead';
import { moveBox, type Motion } from './motion';

type Spine = SpineText & { match: TitleMatch | null };

interface Track extends SpineText {
  id: number;
  /** The match that the screen shows. */
  match: TitleMatch | null;
}

interface TrackState extends Track {
  /** The book that matched in the previous frame. */
  previousBookId: string | undefined;
  /** Consecutive frames that lacked the shown match. */
  missCount: number;
  /** The frames that had the spine, and the consecutive frames that did not. */
  seenCount: number;
  absentCount: number;
}

const MAX_MISS_COUNT = 1;
/** A spine is counted once it has been in this many frames. */
const MIN_SEEN_COUNT = 2;
/** A spine that returns within this many frames keeps its id, and is not counted again. */
const MAX_ABSENT_COUNT = 20;
/** A spine continues a track when they share this much of the smaller one. */
const MIN_OVERLAP = 0.5;

/** Gives spines stable ids, and shows a match once a spine has had it in two consecutive frames. */
export class SpineTracker {
  private tracks: TrackState[] = [];
  private nextId = 1;
  private spineCount = 0;

  /** How many different spines have been seen. */
  getSpineCount(): number {
    return this.spineCount;
  }

  /** Removes at once the matches of books that are no longer wanted. */
  retainMatches(bookIds: Set<string>): void {
    for (const track of this.tracks) {
      if (track.match && !bookIds.has(track.match.wantedBookId)) track.match = null;
    }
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
    for (const { track } of pairs) {
      if (unpaired.delete(track) && track.seenCount >= MIN_SEEN_COUNT) this.spineCount--;
    }

    const present = spines.map((spine) => {
      const track = trackBySpine.get(spine) ?? this.createTrack(spine);
      return { ...advanceTrack(track, spine), seenCount: track.seenCount + 1, absentCount: 0 };
    });
    const absent = [...unpaired]
      .filter(({ absentCount }) => absentCount < MAX_ABSENT_COUNT)
      .map((track) => ({
        ...advanceTrack(track, { ...track, match: null }),
        absentCount: track.absentCount + 1,
      }));
    this.spineCount += present.filter(({ seenCount }) => seenCount === MIN_SEEN_COUNT).length;
    this.tracks = [...present, ...absent];
    return [...present, ...absent.filter(({ match }) => match)];
  }

  private createTrack({ box, phrases }: Spine): TrackState {
    return {
      id: this.nextId++,
      box,
      phrases,
      match: null,
      previousBookId: undefined,
      missCount: 0,
      seenCount: 0,
      absentCount: 0,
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
    ...track,
    box,
    phrases,
    match: isConfirmed ? match : survivingMatch,
    previousBookId: bookId,
    missCount,
  };
}

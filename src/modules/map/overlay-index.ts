import RBush from 'rbush';

import { sortAscending } from '@/lib/utils/statistics';

import type { RouteOverlay } from './route-overlay';
import { hasIntersection, type WorldBox } from './world-geometry';

type Entry = WorldBox & { insertionIndex: number };

type OverlayIndex = {
  /** Replaces the overlay with the same `id`, if there is one. */
  insertOverlay: (overlay: RouteOverlay, box: WorldBox) => void;
  /** Returns overlays in insertion order, so that a new one does not reorder the native views. */
  findOverlays: (box: WorldBox) => readonly RouteOverlay[];
};

/** A spatial index whose search cost depends on the searched box, not on the route's length. */
export function createOverlayIndex(): OverlayIndex {
  const tree = new RBush<Entry>();
  const entriesById = new Map<string, Entry>();
  const insertedOverlays: RouteOverlay[] = [];
  let lastSearch: { box: WorldBox; overlays: RouteOverlay[] } | null = null;

  return {
    insertOverlay: (overlay, { minX, minY, maxX, maxY }) => {
      const replacedEntry = entriesById.get(overlay.id);
      if (replacedEntry !== undefined) {
        tree.remove(replacedEntry);
        lastSearch = null;
      }

      const insertionIndex = replacedEntry?.insertionIndex ?? entriesById.size;
      const entry = { minX, minY, maxX, maxY, insertionIndex };
      insertedOverlays[insertionIndex] = overlay;
      entriesById.set(overlay.id, entry);
      tree.insert(entry);
      // A running survey adds an overlay with each sample, and then repeats its last search.
      if (lastSearch !== null && hasIntersection(entry, lastSearch.box)) {
        lastSearch.overlays = lastSearch.overlays.concat(overlay);
      }
    },

    findOverlays: (box) => {
      if (lastSearch === null || !isSameBox(lastSearch.box, box)) {
        const indexes = sortAscending(tree.search(box).map((entry) => entry.insertionIndex));
        lastSearch = { box, overlays: indexes.flatMap((index) => insertedOverlays[index] ?? []) };
      }
      return lastSearch.overlays;
    },
  };
}

function isSameBox(first: WorldBox, second: WorldBox): boolean {
  return (
    first.minX === second.minX &&
    first.minY === second.minY &&
    first.maxX === second.maxX &&
    first.maxY === second.maxY
  );
}

import RBush from 'rbush';

import type { RouteOverlay } from './route-overlay';
import type { WorldBox } from './world-geometry';

type Entry = WorldBox & { overlay: RouteOverlay; insertionIndex: number };

export type OverlayIndex = {
  /** Replaces the overlay with the same `id`, if there is one. */
  insertOverlay: (overlay: RouteOverlay, box: WorldBox) => void;
  /** Returns overlays in insertion order, so that a new one does not reorder the native views. */
  findOverlays: (box: WorldBox) => readonly RouteOverlay[];
};

/** A spatial index whose search cost depends on the searched box, not on the route's length. */
export function createOverlayIndex(): OverlayIndex {
  const tree = new RBush<Entry>();
  const entriesById = new Map<string, Entry>();
  let lastSearch: { boxKey: string; overlays: RouteOverlay[] } | null = null;

  return {
    insertOverlay: (overlay, { minX, minY, maxX, maxY }) => {
      const replacedEntry = entriesById.get(overlay.id);
      if (replacedEntry !== undefined) tree.remove(replacedEntry);

      const insertionIndex = replacedEntry?.insertionIndex ?? entriesById.size;
      const entry = { minX, minY, maxX, maxY, overlay, insertionIndex };
      entriesById.set(overlay.id, entry);
      tree.insert(entry);
      lastSearch = null;
    },

    findOverlays: (box) => {
      const boxKey = JSON.stringify(box);
      if (lastSearch?.boxKey !== boxKey) {
        const overlays = tree
          .search(box)
          .sort((first, second) => first.insertionIndex - second.insertionIndex)
          .map((entry) => entry.overlay);
        lastSearch = { boxKey, overlays };
      }
      return lastSearch.overlays;
    },
  };
}

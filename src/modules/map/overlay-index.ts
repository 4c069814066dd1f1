import type { RouteOverlay } from './route-overlay';
import { convertToWorldLength, hasIntersection, type WorldBox } from './world-geometry';

/** In screen points. */
const TILE_SIZE = 1024;

/** An overlay that spans more tiles than this, such as a long gap, is checked by every search. */
const MAX_TILE_SPAN = 4;

type Entry = { overlay: RouteOverlay; box: WorldBox; lastSearchId: number };

export type OverlayIndex = {
  /** Replaces an overlay with the same id in the same tile. */
  insertOverlay: (overlay: RouteOverlay, box: WorldBox) => void;
  findOverlays: (box: WorldBox) => readonly RouteOverlay[];
};

/** A spatial index whose search cost depends on the searched box, not on the route's length. */
export function createOverlayIndex(zoom: number): OverlayIndex {
  const tileSize = convertToWorldLength(TILE_SIZE, zoom);
  const tilesByKey = new Map<string, Map<string, Entry>>();
  const oversizedEntries: Entry[] = [];
  let searchId = 0;
  let lastSearch: { boxKey: string; overlays: RouteOverlay[] } | null = null;

  function listTileKeys({ minX, minY, maxX, maxY }: WorldBox): string[] {
    const tileKeys = [];
    for (let column = Math.floor(minX / tileSize); column * tileSize <= maxX; column++) {
      for (let row = Math.floor(minY / tileSize); row * tileSize <= maxY; row++) {
        tileKeys.push(`${column},${row}`);
      }
    }
    return tileKeys;
  }

  return {
    insertOverlay: (overlay, box) => {
      lastSearch = null;
      const entry = { overlay, box, lastSearchId: 0 };
      if (Math.max(box.maxX - box.minX, box.maxY - box.minY) > MAX_TILE_SPAN * tileSize) {
        oversizedEntries.push(entry);
        return;
      }
      for (const tileKey of listTileKeys(box)) {
        const tile = tilesByKey.get(tileKey) ?? new Map<string, Entry>();
        tilesByKey.set(tileKey, tile.set(overlay.id, entry));
      }
    },

    findOverlays: (box) => {
      const boxKey = JSON.stringify(box);
      if (lastSearch?.boxKey === boxKey) return lastSearch.overlays;

      const overlays: RouteOverlay[] = [];
      lastSearch = { boxKey, overlays };
      searchId += 1;

      function collectEntry(entry: Entry): void {
        // An entry is in every tile that it touches.
        if (entry.lastSearchId === searchId) return;
        entry.lastSearchId = searchId;
        if (hasIntersection(entry.box, box)) overlays.push(entry.overlay);
      }

      oversizedEntries.forEach(collectEntry);
      for (const tileKey of listTileKeys(box)) tilesByKey.get(tileKey)?.forEach(collectEntry);
      return overlays;
    },
  };
}

import { forEachBatchInSteps, type Steps } from '@/lib/utils/steps';

import type { RouteOverlay } from './route-overlay';
import type { WorldBox } from './world-geometry';

/** The overlays that represent a list of items at one integer zoom level. */
export type OverlayLayer<Item> = {
  addItem: (item: Item) => void;
  findOverlays: (box: WorldBox) => readonly RouteOverlay[];
};

/** Returns the overlays that intersect `box`, at the detail of the integer level `zoom`. */
export type OverlaySource = (box: WorldBox, zoom: number) => Steps<readonly RouteOverlay[]>;

/**
 * The caller may append to `items` at any time. A level's layer is created by its first search, and
 * each later search adds only the items that are new, so an item is processed once per level.
 */
export function createOverlaySource<Item>(
  items: readonly Item[],
  createLayer: (zoom: number) => OverlayLayer<Item>,
): OverlaySource {
  const levelsByZoom = new Map<number, { layer: OverlayLayer<Item>; itemCount: number }>();

  return function* findOverlays(box, zoom) {
    const { layer, itemCount } = levelsByZoom.get(zoom) ?? {
      layer: createLayer(zoom),
      itemCount: 0,
    };
    const newItems = items.slice(itemCount);
    // An interrupted search must not leave a layer that holds only some of the new items.
    levelsByZoom.delete(zoom);
    yield* forEachBatchInSteps(newItems, (batch) => batch.forEach(layer.addItem));
    levelsByZoom.set(zoom, { layer, itemCount: itemCount + newItems.length });
    return layer.findOverlays(box);
  };
}

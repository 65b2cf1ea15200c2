import { useState } from 'react';

/** Tells whether the pointer or the keyboard is in the element that gets `regionProps`. */
export function useInteraction() {
  const [isHovered, setIsHovered] = useState(false);
  const [isFocused, setIsFocused] = useState(false);
  const regionProps = {
    onPointerMove: () => setIsHovered(true),
    onPointerLeave: () => {
      setIsHovered(false);
      setIsFocused(false);
    },
    onFocus: ({ target }) => setIsFocused(target.matches(':focus-visible')),
    onBlur: () => setIsFocused(false),
  };
  return [isHovered || isFocused, regionProps];
}

/**
 * While `isPaused`, returns the same items in the same order, each with its latest fields, or with
 * `isStale` once it has left `items`. `newItems` are those held back, which `showNewItems` adds.
 */
export function usePausedItems(items, isPaused) {
  const [snapshot, setSnapshot] = useState(null);
  if (!isPaused && snapshot) {
    setSnapshot(null);
  } else if (isPaused && !snapshot && items.length > 0) {
    setSnapshot(items);
  }

  const itemsById = new Map(items.map((item) => [item.id, item]));
  const shownItems = (snapshot ?? items).map(
    (item) => itemsById.get(item.id) ?? { ...item, isStale: true }
  );
  const shownIds = new Set(shownItems.map(({ id }) => id));
  return {
    shownItems,
    newItems: items.filter(({ id }) => !shownIds.has(id)),
    showNewItems: () => setSnapshot(null),
  };
}

import { useEffectEvent, useLayoutEffect } from 'react';
import { View } from 'react-native';
import type { ListCellProps } from './ListCell';

/** A moved cell is laid out and painted again, so sorting waits for a pause in the scrolling. */
const SORT_DELAY_MS = 400;
/** With the focus in the list, the next Tab key press already needs the order. */
const FOCUSED_SORT_DELAY_MS = 50;

const cellIndexes = new WeakMap<Element, number>();
const sortTimers = new WeakMap<Element, ReturnType<typeof setTimeout>>();

const isBefore = (first: Element, second: Element): boolean =>
  Boolean(first.compareDocumentPosition(second) & Node.DOCUMENT_POSITION_FOLLOWING);

/** Sorts the cells by index. Moving an element blurs it, so the focused cell is never moved. */
const sortCells = (container: Element): void => {
  const cells = [...container.children]
    .filter((cell) => cellIndexes.has(cell))
    .sort((first, second) => (cellIndexes.get(first) ?? 0) - (cellIndexes.get(second) ?? 0));
  const focusedIndex = cells.findIndex((cell) => cell.contains(document.activeElement));
  const pivotIndex = focusedIndex >= 0 ? focusedIndex : Math.floor(cells.length / 2);

  for (let index = pivotIndex - 1; index >= 0; index--) {
    const [cell, nextCell] = cells.slice(index);
    if (cell && nextCell && !isBefore(cell, nextCell)) nextCell.before(cell);
  }
  for (let index = pivotIndex; index < cells.length; index++) {
    const [cell, nextCell] = cells.slice(index);
    if (cell && nextCell && !isBefore(cell, nextCell)) cell.after(nextCell);
  }
};

const scheduleSort = (container: Element): void => {
  const hasFocus = container.contains(document.activeElement);
  const delayMs = hasFocus ? FOCUSED_SORT_DELAY_MS : SORT_DELAY_MS;
  clearTimeout(sortTimers.get(container));
  sortTimers.set(container, setTimeout(sortCells, delayMs, container));
};

/**
 * FlashList positions recycled cells without reordering them in the DOM, whose order the Tab key
 * and screen readers follow. This cell restores that order after its index changes.
 */
export const ListCell = ({ index, ref, onLayout, ...viewProps }: ListCellProps) => {
  useLayoutEffect(() => {
    const cell = ref.current;
    if (!(cell instanceof Element) || !cell.parentElement) return;
    cellIndexes.set(cell, index);
    scheduleSort(cell.parentElement);
  }, [index, ref]);

  // react-native-web's `onLayout` also computes the page offset, which takes 2 ms for each cell.
  const reportSize = useEffectEvent(({ clientWidth: width, clientHeight: height }: Element) =>
    onLayout({ nativeEvent: { layout: { width, height } } }),
  );
  useLayoutEffect(() => {
    const cell = ref.current;
    if (!(cell instanceof Element)) return;
    const observer = new ResizeObserver(() => reportSize(cell));
    observer.observe(cell);
    return () => observer.disconnect();
  }, [ref]);

  return <View {...viewProps} ref={ref} />;
};

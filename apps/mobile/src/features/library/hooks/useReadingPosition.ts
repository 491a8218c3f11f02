import type { Book } from '@portico/content';
import { useRef, useState } from 'react';

import { useBookProgressQuery } from './useBookProgressQuery';
import { useReadMarkerWriter } from './useReadMarkerWriter';

interface ReadingPosition {
  /** The key of the `ReaderRow` at the top of the screen. */
  rowKey: string;
  markerSectionId: string | null;
  /** Whether the read marker follows `rowKey`. */
  isTracking: boolean;
  /** Increases on each `jumpToRow`, after which the list must scroll to `rowKey`. */
  jumpCount: number;
  updatePosition: (rowKey: string) => void;
  jumpToRow: (rowKey: string) => void;
  startTracking: () => void;
}

/**
 * A book opened at `linkedSectionId` leaves the read marker unchanged until `startTracking`, or
 * until a jump to the marker.
 */
export function useReadingPosition(book: Book, linkedSectionId?: string): ReadingPosition {
  const { lastSectionId: markerSectionId } = useBookProgressQuery(book.id);
  const [rowKey, setRowKey] = useState(linkedSectionId ?? markerSectionId ?? 'opening');
  // The list can report several positions between two renders.
  const latestRowKeyRef = useRef(rowKey);
  const [isTracking, setIsTracking] = useState(linkedSectionId === undefined);
  const [jumpCount, setJumpCount] = useState(0);
  const writeMarker = useReadMarkerWriter();

  function scheduleMarkerWrite(targetRowKey: string): void {
    const lastSectionId =
      targetRowKey === 'ending'
        ? book.sectionIds.at(-1)
        : book.sectionIds.find((sectionId) => sectionId === targetRowKey);
    if (lastSectionId === undefined) {
      // Sections passed while scrolling back to the introduction do not count as read.
      writeMarker.cancel();
    } else {
      writeMarker({ bookId: book.id, lastSectionId });
    }
  }

  function updatePosition(nextRowKey: string): void {
    if (isTracking && nextRowKey !== latestRowKeyRef.current) {
      scheduleMarkerWrite(nextRowKey);
    }
    latestRowKeyRef.current = nextRowKey;
    setRowKey(nextRowKey);
  }

  function jumpToRow(targetRowKey: string): void {
    updatePosition(targetRowKey);
    setJumpCount(jumpCount + 1);
    if (targetRowKey === markerSectionId) {
      setIsTracking(true);
    }
  }

  function startTracking(): void {
    setIsTracking(true);
    scheduleMarkerWrite(rowKey);
    writeMarker.flush();
  }

  return {
    rowKey,
    markerSectionId,
    isTracking,
    jumpCount,
    updatePosition,
    jumpToRow,
    startTracking,
  };
}

import { useEffect, useState } from 'react';
import { create } from 'zustand';

// Covers the fade-out animation.
const DISMISSAL_DURATION_MS = 400;

const useOpenModalStore = create(() => ({ openCount: 0 }));

function addToOpenCount(difference: number): void {
  useOpenModalStore.setState(({ openCount }) => ({
    openCount: Math.max(0, openCount + difference),
  }));
}

export function useModalRegistration(isVisible: boolean): void {
  useEffect(() => {
    if (!isVisible) {
      return undefined;
    }
    addToOpenCount(1);
    return () => void setTimeout(() => addToOpenCount(-1), DISMISSAL_DURATION_MS);
  }, [isVisible]);
}

/** Returns `isRequested`, delayed while another modal is open or closing: iOS cannot present two. */
export function useDeferredModalVisibility(isRequested: boolean): boolean {
  const hasOpenModal = useOpenModalStore((state) => state.openCount > 0);
  const [wasVisible, setWasVisible] = useState(false);
  const isVisible = isRequested && (wasVisible || !hasOpenModal);
  if (isVisible !== wasVisible) {
    setWasVisible(isVisible);
  }
  return isVisible;
}

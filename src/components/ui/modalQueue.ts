/** UIKit completes even an unanimated dismissal on a later run loop iteration. */
const DISMISSAL_DELAY_MS = 80;

/** The modals of one iOS view controller, which can present only one at a time. */
export interface ModalQueue {
  /** Returns the function that dequeues `modalId`. */
  enqueue: (modalId: string) => () => void;
  /** The modal that is presented, or is still being dismissed. */
  getActiveId: () => string | undefined;
  subscribe: (listener: () => void) => () => void;
}

export function createModalQueue(): ModalQueue {
  const modalIds: string[] = [];
  const listeners = new Set<() => void>();

  function notifyListeners(): void {
    listeners.forEach((listener) => listener());
  }

  function removeModal(modalId: string): void {
    modalIds.splice(modalIds.indexOf(modalId), 1);
    notifyListeners();
  }

  return {
    enqueue(modalId) {
      modalIds.push(modalId);
      notifyListeners();
      return () => void setTimeout(() => removeModal(modalId), DISMISSAL_DELAY_MS);
    },
    getActiveId: () => modalIds[0],
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
}

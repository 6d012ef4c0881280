import type { PushTarget } from '../../domain/account/pushService';
import type { PushMessage } from '../pushMailbox';

const DISPLAY_DURATION_MS = 30_000;

// The banner takes its own row, so it never covers a control. Like a system notification, its
// text is not page text: it is the button's description.
const BANNER_MARKUP = `
  <style>
    body { display: flex; flex-direction: column; }
    #root { min-height: 0; }
    #push-banner { display: flex; flex: none; background: #1f2326; }
    #push-banner button {
      min-width: 48px; min-height: 56px; padding: 8px 16px; border: 0;
      background: none; color: #fff; font: 15px/1.3 system-ui; cursor: pointer;
    }
    #push-banner [title] { flex: 1; text-align: start; overflow-wrap: anywhere; }
    #push-banner [title]::before { content: attr(title); display: block; unicode-bidi: plaintext; }
  </style>`;

const tapListeners = new Set<(target: PushTarget) => void>();

function createButton(label: string, onClick: () => void): HTMLButtonElement {
  const button = document.createElement('button');
  button.setAttribute('aria-label', label);
  button.addEventListener('click', onClick);
  return button;
}

export async function requestPermission(): Promise<boolean> {
  return true;
}

/** Replaces the banner of an earlier push. */
export async function showPush({ text, target }: PushMessage): Promise<void> {
  const banner = document.createElement('aside');
  banner.id = 'push-banner';
  banner.innerHTML = BANNER_MARKUP;

  const openButton = createButton('Open push notification', () => {
    banner.remove();
    for (const listener of tapListeners) listener(target);
  });
  openButton.title = text;
  const dismissButton = createButton('Dismiss push notification', () => banner.remove());
  dismissButton.textContent = '×';
  banner.append(openButton, dismissButton);

  document.getElementById(banner.id)?.remove();
  document.body.prepend(banner);
  setTimeout(() => banner.remove(), DISPLAY_DURATION_MS);
}

export function subscribeToPushTaps(listener: (target: PushTarget) => void): () => void {
  tapListeners.add(listener);
  return () => void tapListeners.delete(listener);
}

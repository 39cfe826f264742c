const LINGER_MS = 2000;

/** Writes to the page's live region, and clears it so that the words are not met twice. */
export function announce(message: string): void {
  const line = document.createElement('p');
  line.textContent = message;
  document.getElementById('announcer')?.append(line);
  setTimeout(() => line.remove(), LINGER_MS);
}

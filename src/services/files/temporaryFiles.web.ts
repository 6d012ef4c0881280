// In a browser, a temporary file is an object URL.

export const PRINT_FRAME_ID = 'print-frame';

export async function readBase64(uri: string): Promise<string> {
  const blob = await (await fetch(uri)).blob();
  return new Promise((resolve, reject) => {
    const reader = new FileReader();
    reader.onload = () => resolve(String(reader.result).replace(/^data:[^,]*,/, ''));
    reader.onerror = () => reject(reader.error);
    reader.readAsDataURL(blob);
  });
}

export async function readText(uri: string): Promise<string> {
  return (await fetch(uri)).text();
}

export function removeTemporaryFile(uri: string): void {
  URL.revokeObjectURL(uri);
}

/** Object URLs are revoked by their users, so only the last printed document remains. */
export function clearTemporaryFiles(): void {
  document.getElementById(PRINT_FRAME_ID)?.remove();
}

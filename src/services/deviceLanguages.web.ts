/** expo-localization also builds each locale's number formats, which delays the first screen. */
export function listDeviceLanguages(): string[] {
  return navigator.languages.map((languageTag) => languageTag.replace(/-.*/, ''));
}

export interface ModelSettings {
  /** The URL that `/chat/completions` is appended to. */
  baseUrl: string;
  modelName: string;
  apiKey: string | null;
}

/** `null` if no model is configured. Throws if the settings are incomplete. */
export function readModelSettings(
  environment: Record<string, string | undefined>,
): ModelSettings | null {
  const baseUrl = environment.DRAFT_MODEL_URL?.trim() ?? '';
  const modelName = environment.DRAFT_MODEL_NAME?.trim() ?? '';
  if (!baseUrl && !modelName) return null;
  if (!/^https?:\/\/./.test(baseUrl) || !modelName) {
    throw new Error(
      'Set both DRAFT_MODEL_URL (an HTTP or HTTPS URL) and DRAFT_MODEL_NAME, or neither.',
    );
  }
  return { baseUrl, modelName, apiKey: environment.DRAFT_MODEL_API_KEY?.trim() || null };
}

export function initializeApp(options, { name }) {
  return { name, options };
}

export async function deleteApp() {}

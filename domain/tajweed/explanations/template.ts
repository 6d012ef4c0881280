/** Replaces each `{name}` in `template` with `getValue(name)`. */
export function fillTemplate(template: string, getValue: (name: string) => string): string {
  return template.replace(/\{(\w+)\}/g, (_, name: string) => getValue(name));
}

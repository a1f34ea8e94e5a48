/** Replaces `$1`, `$2`... in `template` with the groups of a regular expression's match. */
export function expandTemplate(template: string, match: readonly (string | undefined)[]): string {
  return template.replace(/\$(\d)/g, (_, groupIndex: string) => match[Number(groupIndex)] ?? '');
}

// A film's entries on the key-value port.

export function getSummaryKey(projectId: string): string {
  return `projectSummary:${projectId}`;
}

export function getUndoCursorKey(projectId: string): string {
  return `undoCursor:${projectId}`;
}

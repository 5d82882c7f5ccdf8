/** A name that stays one path segment on any system, whatever text it was made from. */
export function toFileName(name: string): string {
  return name.replace(/[^\p{L}\p{N} ._()-]/gu, '_').replace(/^\.|^$/, '_')
}

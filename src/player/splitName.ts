/** `F♯m7/A` is `F♯` and `m7/A`. */
export function splitName(name: string): [root: string, suffix: string] {
  const rootLength = /^.[♭♯]/.test(name) ? 2 : 1;
  return [name.slice(0, rootLength), name.slice(rootLength)];
}

/** Returns `count` with `noun` in its regular plural, such as "1,200 phones". */
export function formatCount(count, noun) {
  return `${count.toLocaleString()} ${noun}${count === 1 ? '' : 's'}`;
}

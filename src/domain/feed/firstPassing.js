/** The first index whose entry passes `test`, in a list where all later ones pass too; or its length. */
export function firstPassing(list, test, from = 0) {
  let [low, high] = [from, list.length];
  while (low < high) {
    const middle = (low + high) >> 1;
    if (test(list[middle])) high = middle;
    else low = middle + 1;
  }
  return low;
}

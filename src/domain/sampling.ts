/** Returns every `stride`th item, and the last one. */
export function sampleByStride<Item>(items: readonly Item[], stride: number): Item[] {
  return items.filter((_, index) => index % stride === 0 || index === items.length - 1);
}

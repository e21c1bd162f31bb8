export function times(count, make) {
  return Array.from({ length: count }, (_, index) => make(index));
}

export async function oneByOne(count, act) {
  const results = [];
  for (let index = 0; index < count; index += 1) results.push(await act(index));
  return results;
}

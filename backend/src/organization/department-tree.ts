/** The department and all below it. */
export function subtreeOf(
  tree: { id: string; parentId: string | null }[],
  rootId: string,
): string[] {
  const ids = new Set([rootId]);
  for (const parentId of ids) {
    for (const department of tree) if (department.parentId === parentId) ids.add(department.id);
  }
  return [...ids];
}

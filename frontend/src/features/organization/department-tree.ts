import type { Department } from '@contact-center/contract/organization';

export interface Branch extends Department {
  depth: number;
  /** With those above it, such as `Sales / Europe`. */
  fullName: string;
}

/** Each department before its children. One that is `without` is left out with all below it. */
export function inTreeOrder(departments: Department[], without?: string): Branch[] {
  const childrenOf = new Map<string | null, Department[]>();
  for (const one of [...departments].sort((a, b) => a.name.localeCompare(b.name))) {
    if (one.id !== without)
      childrenOf.set(one.parentId, [...(childrenOf.get(one.parentId) ?? []), one]);
  }
  const below = (parent?: Branch): Branch[] =>
    (childrenOf.get(parent?.id ?? null) ?? []).flatMap((child) => {
      const branch = parent
        ? { ...child, depth: parent.depth + 1, fullName: `${parent.fullName} / ${child.name}` }
        : { ...child, depth: 0, fullName: child.name };
      return [branch, ...below(branch)];
    });
  return below();
}

export function departmentOptions(departments: Department[], noneLabel: string, without?: string) {
  return [
    { value: null, label: noneLabel },
    ...inTreeOrder(departments, without).map(({ id, fullName }) => ({
      value: id,
      label: fullName,
    })),
  ];
}

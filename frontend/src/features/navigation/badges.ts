import { useEffect } from 'react';
import { create } from 'zustand';

export const useBadges = create<Record<string, number>>(() => ({}));

/** Shows a count on the tab with this path. */
export function useTabBadge(path: string, count: number): void {
  useEffect(() => useBadges.setState({ [path]: count }), [path, count]);
}

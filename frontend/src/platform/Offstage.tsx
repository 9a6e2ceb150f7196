import type { PropsWithChildren } from 'react';

export type OffstageProps = PropsWithChildren<{ isShown: boolean }>;

/** Only a browser draws anything ahead of its being shown. */
export const Offstage = ({ isShown, children }: OffstageProps) => isShown && children;

import { useState } from 'react';
import { createPortal } from 'react-dom';
import type { OffstageProps } from './Offstage';

/** Keeps its children drawn outside the page, so that showing them is only the browser's work. */
export function Offstage({ isShown, children }: OffstageProps) {
  const [holder] = useState(() => document.createElement('div'));
  return (
    <>
      {isShown && <div ref={(place) => void place?.append(holder)} />}
      {createPortal(children, holder)}
    </>
  );
}

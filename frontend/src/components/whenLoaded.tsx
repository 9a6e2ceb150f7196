import { useEffect, useState, type ComponentType } from 'react';

/**
 * Like `lazy`, without Suspense, which holds back for 300 ms whatever has once been waited for.
 * After `preload` it draws in the first pass.
 */
export function whenLoaded(load: () => Promise<ComponentType>) {
  let loaded: ComponentType | undefined;
  const preload = async () => (loaded ??= await load());
  function WhenLoaded() {
    const [Component, setComponent] = useState(() => loaded);
    useEffect(() => void preload().then((component) => setComponent(() => component)), []);
    return Component && <Component />;
  }
  return Object.assign(WhenLoaded, { preload });
}

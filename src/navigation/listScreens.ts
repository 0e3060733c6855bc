import type { ComponentType } from 'react';

import type { FeatureRoutes, RouteName } from './types';

export interface RegisteredScreen<Name extends RouteName> {
  name: Name;
  component: ComponentType;
}

/** Returns the screens among `names` that `routes` registers, in the order of `names`. */
export function listScreens<Name extends RouteName>(
  routes: FeatureRoutes,
  names: readonly Name[],
): RegisteredScreen<Name>[] {
  return names.flatMap(name => {
    // FeatureRoutes has checked each component's props against its own route name.
    const component = routes[name] as ComponentType | undefined;
    return component ? [{ name, component }] : [];
  });
}

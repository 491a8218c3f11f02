import { NavigationContainerRefContext } from '@react-navigation/native';
import { useContext, useEffect, useState } from 'react';

/** Returns the name of the focused screen, for a component outside the navigators. */
export function useCurrentRouteName(): string | undefined {
  const container = useContext(NavigationContainerRefContext);
  const [routeName, setRouteName] = useState<string>();
  useEffect(
    () => container?.addListener('state', () => setRouteName(container.getCurrentRoute()?.name)),
    [container],
  );
  return routeName;
}

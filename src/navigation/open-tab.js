import { ROUTES } from '@/navigation/routes';

/** Closes any screens above the tabs, and shows the tab named routeName. */
export const openTab = (navigation, routeName, params) =>
  navigation.navigate(ROUTES.tabs, { screen: routeName, params }, { pop: true });

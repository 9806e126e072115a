import { useNavigation } from '@react-navigation/native';
import { useInspector } from '@/context/InspectorContext';
import type { LocalDate } from '@/domain/dates';

export interface RouteNavigation {
  openRoute: (routeId: string) => Promise<void>;
  openWeek: (date: LocalDate, options?: { opensPlanner: boolean }) => Promise<void>;
}

export function useRouteNavigation(): RouteNavigation {
  const navigation = useNavigation();
  const inspector = useInspector();
  return {
    async openRoute(routeId) {
      if (await inspector.closeAllPanels()) {
        navigation.navigate('RouteEditor', { routeId }, { pop: true });
      }
    },
    async openWeek(date, options) {
      if (await inspector.closeAllPanels()) {
        navigation.navigate('Week', { date, ...options }, { pop: true });
      }
    },
  };
}

import type { StackScreenProps } from '@react-navigation/stack';
import type { routeNames } from '../constants/navigation';
import type { PaywallReason } from '../domain/access';

export type RootStackParamList = {
  [routeNames.LIBRARY]: undefined;
  [routeNames.CANVAS]: { mapKey: string };
  [routeNames.PAYWALL]: { reason?: PaywallReason } | undefined;
  [routeNames.SETTINGS]: undefined;
  [routeNames.ABOUT]: undefined;
  [routeNames.TERMS]: undefined;
  [routeNames.PRIVACY]: undefined;
  [routeNames.LICENSES]: undefined;
};

export type ScreenProps<RouteName extends keyof RootStackParamList> =
  StackScreenProps<RootStackParamList, RouteName>;

declare global {
  namespace ReactNavigation {
    // Types useNavigation() for the whole app.
    interface RootParamList extends RootStackParamList {}
  }
}

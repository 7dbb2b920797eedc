import type { StackScreenProps } from '@react-navigation/stack';
import type { routeNames } from '../constants/navigation';

export type RootStackParamList = {
  [routeNames.LIBRARY]: undefined;
  [routeNames.CANVAS]: { mapKey: string };
  [routeNames.PAYWALL]: undefined;
  [routeNames.SETTINGS]: undefined;
};

export type ScreenProps<RouteName extends keyof RootStackParamList> =
  StackScreenProps<RootStackParamList, RouteName>;

declare global {
  namespace ReactNavigation {
    // Types useNavigation() for the whole app.
    interface RootParamList extends RootStackParamList {}
  }
}

import { useNavigation } from '@react-navigation/native';
import { useCallback } from 'react';
import { routeNames } from '../constants/navigation';
import { useAccessStore } from '../contexts/AccessContext';
import { useShowToast } from '../contexts/ToastContext';
import { getDenialReason, type GatedAction } from '../domain/access';

/**
 * Returns a stable function that checks an action against the access at the
 * time of the call. If refused, it tells the user why and returns false.
 */
export function useRequireAccess(): (action: GatedAction) => boolean {
  const store = useAccessStore();
  const navigation = useNavigation();
  const showToast = useShowToast();

  return useCallback(
    action => {
      const reason = getDenialReason(store.updateAccess(), action);
      if (reason === 'countUnknown') {
        showToast("Your ecomaps haven't loaded yet. Try again once they have.");
      } else if (reason !== null) {
        navigation.navigate(routeNames.PAYWALL, { reason });
      }
      return reason === null;
    },
    [store, navigation, showToast],
  );
}

import type { NavigationContainerRefWithCurrent, ParamListBase } from '@react-navigation/native';
import { useEffect } from 'react';

import { useDevice, useServices } from '@/shared/state/AppContext';

/** Hermes keeps the launch time zone until the runtime restarts. The restart waits for the editor, to lose no input. */
export function useReloadOnTimeZoneChange(navigationRef: NavigationContainerRefWithCurrent<ParamListBase>) {
  const { device } = useServices();
  const hasTimeZoneChanged = useDevice(({ timeZone, launchTimeZone }) => timeZone !== launchTimeZone);

  useEffect(() => {
    if (!hasTimeZoneChanged) return;
    function reloadUnlessEditing() {
      if (navigationRef.getCurrentRoute()?.name !== 'EventEditor') void device.reloadApp();
    }
    reloadUnlessEditing();
    return navigationRef.addListener('state', reloadUnlessEditing);
  }, [device, hasTimeZoneChanged, navigationRef]);
}

import { millisecondsInMinute } from 'date-fns/constants';
import { useEffect, useState } from 'react';

import { useServices } from '../state/appContext';

/** Returns the device time, refreshed once a minute, for texts such as "5 minutes ago". */
export function useCurrentTime(): number {
  const { getTime } = useServices();
  const [time, setTime] = useState(getTime);

  useEffect(() => {
    const interval = setInterval(() => setTime(getTime()), millisecondsInMinute);
    return () => clearInterval(interval);
  }, [getTime]);

  return time;
}

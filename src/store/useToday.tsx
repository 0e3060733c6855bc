import { addDays } from 'date-fns/addDays';
import { startOfDay } from 'date-fns/startOfDay';
import { createContext, type PropsWithChildren, useContext, useEffect, useState } from 'react';

import { type CalendarDay, toCalendarDay } from '../domain/calendarDay';
import { useServices } from '../services/ServicesContext';

const TodayContext = createContext<CalendarDay | null>(null);

function getDelayUntilMidnight(now: number): number {
  return startOfDay(addDays(now, 1)).getTime() - now;
}

export function TodayProvider({ children }: PropsWithChildren) {
  const { clock, lifecycle } = useServices();
  const [today, setToday] = useState(() => toCalendarDay(clock.now()));

  useEffect(() => {
    let timer = setTimeout(refreshToday, getDelayUntilMidnight(clock.now()));

    function refreshToday() {
      const now = clock.now();
      setToday(toCalendarDay(now));
      clearTimeout(timer);
      timer = setTimeout(refreshToday, getDelayUntilMidnight(now));
    }

    // Timers are suspended in the background, where the clock and time zone can also change.
    const removeListener = lifecycle.addForegroundListener(refreshToday);
    return () => {
      clearTimeout(timer);
      removeListener();
    };
  }, [clock, lifecycle]);

  return <TodayContext value={today}>{children}</TodayContext>;
}

/** Returns the local calendar day, which is refreshed at midnight and on foreground. */
export function useToday(): CalendarDay {
  const today = useContext(TodayContext);
  if (today === null) {
    throw new Error('useToday must be called under a TodayProvider');
  }
  return today;
}

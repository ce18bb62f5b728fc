import { chartPeriod, type Period } from '@cab/core/reports/schema';
import { addDays, periodOf } from '@cab/core/time/calendar';
import { useFormat } from '../../store/member';

export function presetsFor(today: string): (Period & { label: string })[] {
  const yesterday = addDays(today, -1);
  const month = periodOf(today, 'month');
  return [
    { label: 'Today', from: today, to: today },
    { label: 'Yesterday', from: yesterday, to: yesterday },
    { label: 'This week', ...periodOf(today, 'week') },
    { label: 'Last week', ...periodOf(addDays(today, -7), 'week') },
    { label: 'This month', ...month },
    { label: 'Last month', ...periodOf(addDays(month.from, -1), 'month') },
  ];
}

/** The period that a screen's address names, and this week if it names none that makes sense. */
export function usePeriod({ from, to }: Partial<Period>): { period: Period; spelled: string } {
  const format = useFormat();
  const period = chartPeriod.safeParse({ from, to }).data ?? periodOf(format.today(), 'week');
  return {
    period,
    spelled: [...new Set([period.from, period.to])].map((day) => format.date(day)).join(' – '),
  };
}

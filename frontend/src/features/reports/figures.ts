import type { TicketFigures } from '@contact-center/contract/reports';
import { formatDuration } from '@/i18n/time';

export type Figure = keyof TicketFigures;

export const SERVICE_FIGURES: Figure[] = [
  'count',
  'firstResponseSeconds',
  'resolutionSeconds',
  'averageRating',
];
export const TICKET_FIGURES: Figure[] = [...SERVICE_FIGURES, 'slaMetRate', 'reopenRate'];

const NOTHING = '—';

export const formatRate = (rate: number | null) =>
  rate === null ? NOTHING : `${Math.round(rate * 100)}%`;

export function formatFigure(figures: Partial<TicketFigures>, name: Figure): string {
  const value = figures[name];
  if (value == null) return NOTHING;
  if (name.endsWith('Seconds')) return formatDuration(value * 1000);
  if (name.endsWith('Rate')) return formatRate(value);
  return name === 'averageRating' ? `${value.toFixed(1)} ★` : value.toLocaleString();
}

export const sum = (values: number[]) => values.reduce((total, value) => total + value, 0);

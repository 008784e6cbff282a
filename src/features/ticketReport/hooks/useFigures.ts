import { useTranslation } from 'react-i18next';

import type { TicketFigure } from '@/services/api';
import { formatDuration } from '@/shared/format/dates';
import { formatInteger } from '@/shared/format/money';
import { EMPTY_VALUE, joinDetails } from '@/shared/format/text';
import { useAppNavigation } from '@/shared/navigation/useAppNavigation';
import type { Stat } from '@/shared/ui/Stats';

export type CountName = 'opened' | 'resolved' | 'reopened' | 'unfinished' | 'maintenance';

/** Turns the report's figures into `Stats` items that open the counted tickets. */
export function useFigures() {
  const { t } = useTranslation();
  const navigation = useAppNavigation();

  function openFigure(figure: TicketFigure, title: string) {
    navigation.navigate('TicketList', { title, filters: figure.filter });
  }

  /** `scope`, such as a month or a technician's name, completes the title of the list. */
  function buildCountStat(name: CountName, figure: TicketFigure, scope: string): Stat {
    const label = t(`ticketReport.counts.${name}`);
    const onPress = () => openFigure(figure, joinDetails(label, scope));
    return { label, value: formatInteger(figure.count), ...(figure.count > 0 && { onPress }) };
  }

  function buildMedianStat(name: 'arrive' | 'resolve', durationSec: number | null): Stat {
    const value = durationSec === null ? EMPTY_VALUE : formatDuration(durationSec);
    return { label: t(`ticketReport.medians.${name}`), value };
  }

  return { openFigure, buildCountStat, buildMedianStat };
}

import type { tickets as english } from '../en/tickets';
import type { Translation } from '../types';

export const tickets: Translation<typeof english> = {
  title: 'Tiket',
  statuses: {
    open: 'Baru',
    assigned: 'Ditugaskan',
    on_the_way: 'Di jalan',
    in_progress: 'Dikerjakan',
    resolved: 'Selesai',
    closed: 'Ditutup',
    cancelled: 'Dibatalkan',
  },
  types: { complaint: 'Keluhan', installation: 'Pemasangan', maintenance: 'Pemeliharaan' },
  priorities: { low: 'Rendah', normal: 'Normal', high: 'Tinggi' },
  list: { emptyTitle: 'Belum ada tiket' },
  errors: {},
};

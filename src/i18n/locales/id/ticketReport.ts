import type { ticketReport as english } from '../en/ticketReport';
import type { Translation } from '../types';

export const ticketReport: Translation<typeof english> = {
  title: 'Laporan tiket',
  fileName: 'laporan-tiket-{{month}}',
  emptyTitle: 'Tidak ada tiket di bulan ini',
  emptyMessage: 'Pilih bulan lain untuk melihat tiket yang masuk dan selesai.',
  counts: {
    opened: 'Masuk',
    resolved: 'Selesai',
    reopened: 'Dibuka lagi',
    unfinished: 'Belum selesai',
    maintenance: 'Perawatan',
  },
  medians: {
    arrive: 'Respons',
    resolve: 'Penanganan',
    explanation:
      'Median durasi sampai teknisi tiba dan sampai selesai, sejak penugasan atau jadwal kunjungan.',
  },
  daily: {
    title: 'Per hari',
    showTable: 'Lihat angka',
    chartLabel: 'Grafik batang tiket yang masuk, selesai, dan dibuka lagi setiap hari di bulan ini',
  },
  byType: 'Per jenis',
  byTechnician: 'Per teknisi',
  unfinishedCount: 'Saat ini {{count}} belum selesai',
  byAge: 'Umur tiket berjalan',
  asOfNow: 'Saat ini',
  allTypes: 'Semua jenis',
  ages: {
    under_1_day: '< 1 hari',
    from_1_to_3_days: '1–3 hari',
    from_3_to_7_days: '3–7 hari',
    over_7_days: '> 7 hari',
    any: 'Total',
  },
  repeats: {
    title: 'Keluhan berulang',
    count: '{{count}} kali',
    none: 'Tidak ada keluhan berulang bulan ini',
    truncated:
      'Ini {{listedCount}} pertama dari {{total}} pelanggan. Ekspor laporan untuk melihat sisanya.',
  },
  errors: {},
};

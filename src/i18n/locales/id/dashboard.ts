import type { dashboard as english } from '../en/dashboard';
import type { Translation } from '../types';

export const dashboard: Translation<typeof english> = {
  unpaid: 'Belum lunas · {{count}} tagihan',
  collected: '{{percent}}% tagihan {{month}} terkumpul',
  staffCheckedIn: 'Staf hadir',
  routersOnline: 'Router online',
  routersOffline: 'Router offline',
  activeTickets: '{{count}} tiket aktif',
  activeTicketsTitle: 'Tiket aktif',
  needsAttention: 'Perlu perhatian',
  noAlertsTitle: 'Semua beres',
  noAlertsMessage: 'Router, tiket, dan setoran aman',
  alerts: {
    router_offline: {
      title: '{{name}} offline',
      detail: '{{duration}} · {{count}} pelanggan',
    },
    pending_restores: {
      title: '{{count}} buka isolir tertunda',
      detail: 'Sudah bayar, router belum mengonfirmasi',
    },
    isolation_run_held: {
      title: 'Isolir otomatis menunggu persetujuan',
      detail: 'Akan mengisolir {{count}} pelanggan',
    },
    unassigned_tickets: {
      title: '{{count}} tiket belum ada teknisi',
      detail: 'Paling lama menunggu {{duration}}',
    },
    handed_back_tickets: {
      title: '{{count}} tiket dikembalikan teknisi',
      detail: 'Ganti teknisi atau jadwalkan ulang',
    },
    period_not_billed: {
      title: 'Tagihan {{month}} belum dibuat',
      detail: '{{count}} pelanggan aktif',
    },
    unassigned_invoices: {
      title: '{{count}} tagihan belum ada kolektor',
      detail: 'Belum ada yang menagih',
    },
    unapplied_payments: {
      title: '{{amount}} uang titipan',
      detail: '{{count}} pembayaran perlu diproses',
    },
    resolved_tickets: {
      title: '{{count}} tiket selesai perlu ditutup',
      detail: 'Paling lama menunggu {{duration}}',
    },
    cash_to_remit: {
      title: '{{amount}} belum disetor',
      detail: '{{count}} kolektor',
    },
    attendance_to_review: {
      title: '{{count}} absensi perlu dicek',
      detail: 'Waktu atau lokasinya tidak wajar',
    },
  },
  setup: {
    title: 'Siapkan Sambung',
    message: 'Beberapa langkah lagi, tim Anda siap bekerja.',
    progress: '{{doneCount}} dari {{stepCount}}',
    company: {
      title: 'Isi nama perusahaan',
      detail: 'Untuk kuitansi dan pengingat',
    },
    plan: {
      title: 'Tambah paket',
      detail: 'Kecepatan dan harga bulanan',
    },
    router: {
      title: 'Sambungkan router',
      detail: 'Opsional: pantau koneksi dan isolir',
    },
    subscribers: {
      title: 'Masukkan pelanggan',
      detail: 'Satu per satu, atau dari Excel',
    },
    staff: {
      title: 'Buatkan akun staf',
      detail: 'Teknisi dan kolektor',
    },
  },
  errors: {},
};

import type { sync as english } from '../en/sync';
import type { Translation } from '../types';

export const sync: Translation<typeof english> = {
  actions: {
    ticket: '#{{number}} {{title}}',
    ticketStatus: {
      open: 'Ditandai terbuka',
      assigned: 'Tiket dikembalikan',
      on_the_way: 'Ditandai dalam perjalanan',
      in_progress: 'Ditandai sedang dikerjakan',
      resolved: 'Ditandai selesai',
      closed: 'Ditandai ditutup',
      cancelled: 'Ditandai dibatalkan',
    },
    ticketNote: 'Catatan',
    ticketPhoto: 'Foto',
    subscriberPin: 'Titik lokasi diperbaiki',
    checkIn: 'Absen masuk',
    checkOut: 'Absen pulang',
    payment: 'Pembayaran',
    unappliedPayment: 'Uang diterima, untuk dialokasikan kantor',
    amount: { cash: '{{amount}} tunai', transfer: '{{amount}} lewat transfer' },
    visit: { not_home: 'Kunjungan: tidak di rumah', promised: 'Kunjungan: janji bayar' },
    reminder: 'Pengingat dikirim',
  },
  errors: {
    earlier_action_not_sent: 'Perubahan sebelumnya tidak terkirim, jadi yang ini ikut tertahan.',
    photo_missing: 'Foto sudah tidak ada di HP ini.',
    queue_full: 'Terlalu banyak perubahan menunggu. Sambungkan ke internet dulu untuk mengirimnya.',
    queue_unreadable:
      'Tidak tersimpan: perubahan yang menunggu di HP ini tidak bisa dibaca. Buka Sinkronisasi di Lainnya.',
    queue_write_failed: 'Tidak tersimpan. Kosongkan sebagian memori HP, lalu coba lagi.',
    stopped_by_user: 'Anda menghentikan pengirimannya.',
  },
};

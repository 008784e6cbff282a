import type { sync as english } from '../en/sync';
import type { Translation } from '../types';

export const sync: Translation<typeof english> = {
  title: 'Menunggu dikirim',
  pending: 'Belum terkirim',
  banner: {
    view: 'Lihat',
    offline: 'Anda sedang offline. {{count}}\u00a0perubahan akan dikirim nanti.',
    offlineIdle: 'Anda sedang offline. Perubahan Anda akan dikirim nanti.',
    delayed: '{{count}} perubahan menunggu dikirim.',
    rejected: '{{count}} perubahan tidak terkirim.',
    unreadable: 'Perubahan yang tersimpan di HP ini tidak bisa dibaca.',
  },
  queue: {
    waiting: 'Dalam antrean',
    notSent: 'Tidak terkirim',
    sending: 'Mengirim',
    sendNow: 'Kirim sekarang',
    changeCount: '{{count}} perubahan',
    stop: 'Hentikan pengiriman',
    discard: 'Buang',
    acknowledge: 'Mengerti',
    failedAttempts: 'Sudah dicoba {{count}} kali. Sambung akan terus mencoba.',
    emptyTitle: 'Semua sudah terkirim',
    emptyMessage: 'Saat tidak ada sinyal, catatan Anda disimpan di sini, lalu dikirim otomatis.',
    replacedBy: {
      followUp: 'Uangnya tetap dihitung: dilaporkan terpisah ke kantor.',
      newerAction: 'Sudah digantikan perubahan yang lebih baru.',
    },
    discardTitle: 'Buang “{{title}}”?',
    discardMessage: 'Perubahan ini dihapus dari HP dan tidak akan pernah dikirim.',
    discardMoneyMessage: 'Kantor tidak akan tahu soal uang ini. Lapor ke admin dulu.',
    unreadableTitle: 'Perubahan tersimpan tidak bisa dibaca',
    unreadableMessage:
      'Tidak ada yang dihapus, tetapi Anda belum bisa mencatat perubahan baru. Coba lagi, atau mulai ulang HP.',
    reset: 'Mulai antrean baru',
    resetTitle: 'Mulai antrean baru?',
    resetMessage:
      'Perubahan yang tadinya menunggu tidak akan dikirim. Periksa pekerjaan terakhir Anda dan catat ulang yang belum ada. Salinannya tetap di HP ini.',
    resetConfirm: 'Mulai baru',
  },
  photos: {
    add: 'Tambah foto',
    sources: { camera: 'Ambil foto', library: 'Pilih dari galeri' },
    deniedTitle: 'Foto tidak dilampirkan',
    denied: {
      camera:
        'Sambung belum diizinkan memakai kamera. Izinkan di pengaturan, atau lanjutkan tanpa foto.',
      library:
        'Sambung belum diizinkan membuka galeri. Izinkan di pengaturan, atau lanjutkan tanpa foto.',
    },
    title: 'Foto {{number}} dari {{count}}',
    single: 'Foto',
    previous: 'Foto sebelumnya',
    next: 'Foto berikutnya',
    loadFailed: 'Foto tidak bisa dimuat. Periksa sinyal Anda.',
  },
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
    unappliedPayment: 'Uang titipan untuk diproses kantor',
    amount: { cash: '{{amount}} tunai', transfer: '{{amount}} lewat transfer' },
    visit: { not_home: 'Kunjungan: tidak di rumah', promised: 'Kunjungan: janji bayar' },
    reminder: 'Pengingat dikirim',
  },
  errors: {
    action_already_sent:
      'Perubahan ini mungkin sudah sampai di kantor. Coba lagi setelah terkirim.',
    earlier_action_not_sent: 'Perubahan sebelumnya tidak terkirim, jadi yang ini ikut tertahan.',
    photo_missing: 'Foto sudah tidak ada di HP ini.',
    queue_full: 'Terlalu banyak perubahan menunggu. Sambungkan ke internet dulu untuk mengirimnya.',
    queue_unreadable:
      'Tidak tersimpan: perubahan yang menunggu di HP ini tidak bisa dibaca. Buka Menunggu dikirim di Lainnya.',
    queue_write_failed: 'Tidak tersimpan. Kosongkan sebagian memori HP, lalu coba lagi.',
    stopped_by_user: 'Anda menghentikan pengirimannya.',
  },
};

import type { notifications as english } from '../en/notifications';
import type { Translation } from '../types';

export const notifications: Translation<typeof english> = {
  title: 'Notifikasi',
  bellLabel: 'Notifikasi, {{count}} belum dibaca',
  unread: 'Baru',
  unreadCount: '{{count}} belum dibaca',
  markAllRead: 'Tandai dibaca',
  emptyTitle: 'Belum ada notifikasi',
  emptyMessage: 'Hal yang perlu Anda perhatikan akan muncul di sini.',
  summaryTitle: '{{count}} notifikasi belum dibaca',
  summaryBody: 'Buka Sambung untuk melihat semuanya.',
  permissionDenied: 'Notifikasi dimatikan di HP ini.',
  tickets: {
    created: 'Tiket baru #{{number}}',
    updated: 'Tiket #{{number}} diubah',
    assigned: 'Tiket #{{number}} ditugaskan',
    assignedToYou: 'Tiket #{{number}} ditugaskan ke Anda',
    unassigned: 'Tiket #{{number}} butuh teknisi',
    unassignedFromYou: 'Tiket #{{number}} bukan tugas Anda lagi',
    handed_back: 'Tiket #{{number}} dikembalikan',
    reopened: 'Tiket #{{number}} dibuka lagi',
    note_added: 'Catatan baru di tiket #{{number}}',
    photo_added: 'Foto baru di tiket #{{number}}',
    photo_removed: 'Foto dihapus dari tiket #{{number}}',
    on_the_way: 'Menuju lokasi tiket #{{number}}',
    in_progress: 'Tiket #{{number}} sedang dikerjakan',
    resolved: 'Tiket #{{number}} selesai',
    closed: 'Tiket #{{number}} ditutup',
    cancelled: 'Tiket #{{number}} dibatalkan',
  },
  system: {
    router_offline: {
      title: '{{routerName}} offline',
      body: '{{count}} pelanggan mungkin terdampak.',
    },
    router_online: {
      title: '{{routerName}} online kembali',
      body: 'Router ini melayani {{count}} pelanggan.',
    },
    isolation_run_held: {
      title: 'Isolir otomatis menunggu konfirmasi Anda',
      body: '{{count}} pelanggan akan diisolir.',
    },
    backup_failed: {
      title: 'Backup gagal',
      body: 'Periksa sisa ruang penyimpanan dan log di server.',
    },
  },
  errors: {},
};

import type { plans as english } from '../en/plans';
import type { Translation } from '../types';

export const plans: Translation<typeof english> = {
  title: 'Paket',
  add: 'Tambah paket',
  addTitle: 'Paket baru',
  editTitle: 'Ubah paket',
  emptyTitle: 'Belum ada paket',
  emptyMessage: 'Paket berisi kecepatan dan harga bulanan. Setiap pelanggan perlu satu paket.',
  name: 'Nama',
  namePlaceholder: 'Misalnya Home 20',
  speed: 'Kecepatan (Mbps)',
  speedValue: '{{speed}} Mbps',
  monthlyPrice: 'Harga per bulan',
  priceHint: 'Harga baru berlaku untuk tagihan yang dibuat mulai sekarang.',
  subscriberCount: '{{count}} pelanggan',
  retired: 'Tidak dijual',
  offered: 'Dijual ke pelanggan baru',
  offeredHint: 'Matikan jika paket tidak dijual lagi. Pelanggan lama tetap memakainya.',
  delete: 'Hapus paket',
  deleteTitle: 'Hapus {{name}}?',
  deleteMessage: 'Paket dihapus permanen. Tidak ada pelanggan yang memakainya.',
  saved: 'Paket tersimpan',
  deleted: 'Paket dihapus',
  errors: {
    plan_in_use:
      'Paket ini pernah dipakai pelanggan, jadi tidak bisa dihapus. Matikan “Dijual ke pelanggan baru”.',
    plan_name_taken: 'Nama ini sudah dipakai paket lain',
  },
};

import type { subscribers as english } from '../en/subscribers';
import type { Translation } from '../types';

export const subscribers: Translation<typeof english> = {
  pin: {
    title: 'Titik lokasi',
    previewLabel: 'Peta dengan titik di {{coordinates}}',
    coordinates: 'Koordinat atau link peta',
    dragHint: 'Geser peta sampai pin tepat di rumah.',
    accuracy: 'Dari GPS, akurasi sekitar {{count}} m.',
    useCurrentLocation: 'Pakai lokasi saya',
    save: 'Simpan titik',
    invalid: 'Isi lintang, lalu bujur, seperti -6.9312, 107.7178',
    linkWithoutCoordinates:
      'Link ini tidak memuat koordinat. Buka link, tekan lama rumahnya, lalu salin angkanya.',
    noMap: 'Aplikasi ini dipasang tanpa peta. Pakai lokasi Anda, atau tempel koordinat.',
    failures: {
      denied: 'Sambung belum diizinkan memakai lokasi Anda.',
      serviceDisabled: 'Lokasi di HP ini sedang mati.',
      noFix: 'Tidak ada sinyal GPS. Coba lagi di luar ruangan.',
    },
  },
  errors: {},
};

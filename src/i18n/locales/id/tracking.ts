import type { tracking as english } from '../en/tracking';
import type { Translation } from '../types';

export const tracking: Translation<typeof english> = {
  service: {
    title: 'Lokasi Anda dibagikan',
    body: 'Kantor melihat posisi Anda sampai Anda absen pulang.',
  },
  statusLine: {
    sharing: 'lokasi dibagikan',
    whileOpen: 'lokasi dibagikan saat aplikasi dibuka',
    notSharing: 'lokasi tidak dibagikan',
  },
  startFailed: 'Lokasi belum bisa dibagikan. Sambung terus mencoba.',
  access: {
    undetermined: {
      title: 'Absensi perlu lokasi Anda',
      message:
        'Sambung mencatat tempat Anda absen, dan membagikan lokasi ke kantor hanya sampai Anda absen pulang.',
      warning: 'Lokasi tidak dibagikan karena Sambung belum diberi izin.',
      action: 'Izinkan lokasi',
    },
    denied: {
      title: 'Izin lokasi mati',
      message:
        'Absen masuk mencatat posisi Anda, jadi perlu izin lokasi. Izinkan Sambung di pengaturan.',
      warning: 'Lokasi tidak dibagikan karena izin lokasi mati.',
      action: 'Buka pengaturan',
    },
    serviceOff: {
      title: 'GPS mati',
      message: 'Absen masuk mencatat posisi Anda. Nyalakan lokasi di HP ini.',
      warning: 'Lokasi tidak dibagikan karena GPS di HP ini mati.',
      action: 'Nyalakan GPS',
    },
    approximate: {
      title: 'Lokasi Anda hanya perkiraan',
      message:
        'Anda bisa absen, tetapi kantor tidak melihat Anda di peta. Aktifkan lokasi akurat untuk Sambung di pengaturan.',
      warning: 'Lokasi kurang akurat untuk dibagikan. Aktifkan lokasi akurat.',
      action: 'Buka pengaturan',
    },
    backgroundDenied: {
      title: 'Lokasi latar belakang mati',
      message: 'Pilih “Izinkan sepanjang waktu” untuk Sambung di pengaturan.',
      warning: 'Lokasi latar belakang mati. Pelacakan hanya berjalan saat aplikasi dibuka.',
      action: 'Izinkan',
    },
  },
  backgroundRequest: {
    title: 'Bagikan lokasi saat layar mati',
    message:
      'Sambung mengirim lokasi Anda ke kantor selama jam kerja, juga saat aplikasi ditutup, dan berhenti saat Anda absen pulang. Di layar berikutnya, pilih “Izinkan sepanjang waktu”.',
    confirm: 'Lanjut',
    cancel: 'Nanti saja',
  },
  gap: {
    title: 'Lokasi sempat tidak terkirim',
    message:
      'Penghemat baterai mungkin menghentikan Sambung. Di pengaturan aplikasi, atur Baterai ke “Tidak dibatasi” dan izinkan “Mulai otomatis” jika ada. Jangan tutup paksa aplikasi selama bekerja.',
    dismiss: 'Mengerti',
  },
  accuracy: 'akurasi {{count}}\u00a0m',
  sharing: {
    sharing: 'Lokasi Anda dibagikan',
    whileOpen: 'Dibagikan saat aplikasi dibuka',
    notSharing: 'Lokasi Anda tidak dibagikan',
    interval: 'Tiap {{count}} detik, sampai absen pulang',
    onlyAtWork: 'Hanya dibagikan saat bekerja',
  },
  freshness: { live: 'Terkini', stale: 'Posisi lama', noPosition: 'Tanpa posisi' },
  map: {
    showList: 'Tampilkan daftar',
    showMap: 'Tampilkan peta',
    showEveryone: 'Tampilkan semua staf di peta',
    clusterTitle: 'Staf di sekitar sini',
    lastPosition: 'Posisi terakhir',
    noTicket: 'Tidak sedang mengerjakan tiket',
    noPositionHint:
      'HP-nya belum mengirim posisi sejak absen masuk. Mungkin tidak ada sinyal atau GPS-nya mati.',
    mocked: 'Posisi ini berasal dari aplikasi lokasi palsu.',
    noMap:
      'Versi aplikasi ini tanpa peta. Pilih staf, lalu ketuk koordinatnya untuk membuka aplikasi peta.',
    emptyTitle: 'Tidak ada staf yang sedang bekerja',
    emptyMessage: 'Kolektor dan teknisi muncul di sini sejak absen masuk sampai absen pulang.',
    openAttendance: 'Lihat absensi hari ini',
  },
  trail: {
    title: 'Jejak',
    open: 'Lihat jejak perjalanan',
    distance: 'Jarak',
    positionCount: '{{count}} posisi',
    first: 'Posisi pertama',
    last: 'Posisi terakhir',
    stop: 'Berhenti {{duration}}',
    gap: 'Tanpa posisi {{duration}}',
    markerLabel: 'Penanda: {{title}}, {{time}}',
    mocked: 'Sebagian posisi ini berasal dari aplikasi lokasi palsu.',
    emptyTitle: 'Tidak ada posisi pada tanggal ini',
    emptyWithCheckIn:
      '{{name}} absen masuk pukul {{time}}, tetapi tidak ada posisi tersimpan. Posisi disimpan selama 90 hari.',
    emptyWithoutCheckIn: '{{name}} tidak absen masuk, dan tidak ada pelacakan di luar jam kerja.',
  },
  errors: {},
};

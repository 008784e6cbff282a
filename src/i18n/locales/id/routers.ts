import type { routers as english } from '../en/routers';
import type { Translation } from '../types';

export const routers: Translation<typeof english> = {
  change: 'Ubah',
  checkAgain: 'Cek lagi',
  uptime: 'Uptime',
  reasons: {
    timeout: 'Router tidak menjawab dalam 10 detik.',
    connection_failed: 'Server gagal tersambung ke router.',
    login_rejected: 'Username atau kata sandi API ditolak.',
    permission_denied: 'Izin user API kurang.',
    command_rejected: 'Router menolak perintah.',
    certificate_changed: 'Sertifikat router berubah.',
    password_unreadable: 'Server tidak bisa membaca kata sandi yang tersimpan.',
  },
  connection: {
    states: {
      checking: 'Mengecek…',
      online: 'Online',
      restricted: 'Online, dibatasi',
      offline: 'Offline',
      unreachable: 'Router tidak terjangkau',
      unlinked: 'Belum tertaut ke router',
      deviceOffline: 'Koneksi tidak diketahui',
      failed: 'Koneksi tidak diketahui',
    },
    checkingMessage: 'Menghubungi router',
    unlinkedMessage: 'Koneksi tampil di sini setelah router dan username pelanggan diisi.',
    deviceOfflineMessage: 'HP Anda offline. Mengecek atau mengubah koneksi perlu sinyal.',
    noSession: 'Tidak ada sesi di router',
    blocked: 'Diblokir di router',
    upFor: 'Aktif {{duration}}',
    ipAddress: 'Alamat IP',
    checked: 'Dicek',
    noSecret: 'Router tidak punya secret PPP untuk username ini.',
    radiusUser: 'Login tanpa secret PPP, misalnya lewat RADIUS. Sambung tidak bisa mengisolirnya.',
  },
  isolate: {
    action: 'Isolir',
    title: 'Isolir {{name}}?',
    messages: {
      unpaid: 'Internetnya mati sekarang, dan menyala lagi setelah tunggakan dibayar.',
      other: 'Internetnya mati sekarang sampai Anda membuka isolir, walaupun tagihan dibayar.',
    },
    reasons: { unpaid: 'Belum bayar', other: 'Alasan lain' },
    done: '{{name}} sudah diisolir',
  },
  restore: {
    action: 'Buka isolir',
    title: 'Buka isolir {{name}}?',
    message: 'Internetnya menyala lagi sekarang.',
    promise: 'Janji bayar',
    promisePlaceholder: 'Pilih tanggal',
    promiseHint: 'Isolir otomatis ditunda sampai tanggal ini lewat.',
    done: 'Isolir {{name}} sudah dibuka',
  },
  correction: {
    unblock: {
      problem: 'Aktif di sini, tetapi diblokir di router.',
      action: 'Buka blokir',
      title: 'Buka blokir {{name}} di router?',
      message: 'Internetnya menyala lagi sekarang. Statusnya di Sambung tetap aktif.',
    },
    block: {
      problem: 'Diputus di sini, tetapi terbuka di router.',
      action: 'Blokir',
      title: 'Blokir {{name}} di router?',
      message: 'Internetnya mati sekarang, sesuai statusnya di Sambung.',
    },
    done: 'Router sudah sesuai dengan Sambung',
  },
  secret: {
    create: 'Buat secret PPP',
  },
  profile: {
    label: 'Profil PPP',
    change: 'Ubah profil',
    afterRestore: '{{profile}} setelah isolir dibuka',
    offerTitle: 'Ubah juga kecepatan di router?',
    offerMessage:
      'Paket {{name}} sekarang {{planName}}. Kecepatannya tetap sama sampai profil PPP diubah.',
    offerCancel: 'Nanti saja',
  },
  errors: {
    router_unreachable:
      'Router tidak terjangkau. $t(routers.reasons.{{reason}}, {"defaultValue": ""})',
    router_name_taken: 'Nama ini sudah dipakai router lain',
    router_in_use: 'Router ini masih punya pelanggan. Pindahkan dulu ke router lain.',
    router_password_required: 'Ketik ulang kata sandi',
    router_profiles_equal: 'Pilih profil selain profil isolir',
    router_not_assigned: 'Pelanggan ini belum punya router. Ubah pelanggan, lalu pilih routernya.',
    ppp_username_missing: 'Pelanggan ini belum punya username PPP. Ubah pelanggan, lalu isi.',
    ppp_secret_not_found: 'Router tidak punya secret PPP untuk username ini.',
    ppp_secret_exists: 'Router sudah punya secret PPP untuk username ini.',
    ppp_profile_not_found: 'Profil ini sudah tidak ada di router',
    ppp_profile_reserved: 'Profil ini khusus untuk isolir',
    isolation_profile_not_found:
      'Profil isolir tidak ada di router. Ubah router, lalu pilih profil lain.',
    default_profile_required:
      'Tidak ada profil untuk dikembalikan. Ubah router, lalu pilih profil bawaan.',
    connection_change_not_allowed: 'Status pelanggan ini sudah berubah. Cek dulu statusnya.',
    subscriber_link_changed:
      'Router atau username baru saja diubah. Belum ada perubahan; coba lagi.',
  },
};

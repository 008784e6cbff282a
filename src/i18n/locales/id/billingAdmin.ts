import type { billingAdmin as english } from '../en/billingAdmin';
import type { Translation } from '../types';

export const billingAdmin: Translation<typeof english> = {
  policy: {
    promise: 'Janji bayar sampai',
    promiseHint: 'Tidak diisolir otomatis sampai tanggal ini lewat.',
    exempt: 'Jangan isolir otomatis',
    exemptHint: 'Untuk klinik, sekolah, atau mitra. Isolir manual tetap bisa.',
    states: {
      restorePending: 'Sudah bayar. Menunggu router membuka isolir',
      exempt: 'Dikecualikan dari isolir otomatis',
      deferred: 'Janji bayar sampai {{date}}',
      disabled: 'Nonaktif untuk semua pelanggan',
      pastGracePeriod: 'Ada tagihan yang lewat tenggang 7 hari',
      standard: 'Berlaku 7 hari setelah jatuh tempo',
    },
  },
  isolation: {
    title: 'Isolir otomatis',
  },
  errors: {},
};

import type { account as english } from '../en/account';
import type { Translation } from '../types';

export const account: Translation<typeof english> = {
  username: 'Nama pengguna',
  password: 'Kata sandi',
  signIn: 'Masuk',
  signOut: 'Keluar',
  menu: {
    billing: 'Penagihan',
    network: 'Jaringan',
    team: 'Tim dan perusahaan',
    reports: 'Laporan',
    InvoiceList: 'Tagihan',
    CashBalances: 'Setoran',
    Transfers: 'Transfer',
    UnappliedPayments: 'Uang titipan',
    AutomaticIsolation: 'Isolir otomatis',
    ReminderSettings: 'Pesan pengingat',
    RouterList: 'Router',
    PlanList: 'Paket',
    StaffList: 'Staf',
    AttendanceBoard: 'Absensi',
    Schedules: 'Jadwal kerja',
    Company: 'Perusahaan',
    TicketReport: 'Laporan tiket',
    BillingReport: 'Laporan tagihan',
    SyncQueue: 'Menunggu dikirim',
  },
  errors: {
    account_disabled: 'Akun dinonaktifkan, hubungi admin Anda',
    invalid_credentials: 'Nama pengguna atau kata sandi salah',
  },
};

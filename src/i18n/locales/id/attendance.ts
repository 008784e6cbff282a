import type { attendance as english } from '../en/attendance';
import type { Translation } from '../types';

export const attendance: Translation<typeof english> = {
  checkIn: 'Absen masuk',
  checkOut: 'Absen pulang',
  notCheckedIn: 'Belum absen masuk',
  checkedInAt: 'Masuk {{time}}',
  checkedOutAt: 'Pulang {{time}}',
  shift: 'Jam kerja {{start}}–{{end}}',
  lateBy: 'Telat {{duration}}',
  onTimeUntil: 'tepat waktu sampai {{time}}',
  closesAt: 'Jika lupa, absensi ditutup otomatis pukul {{time}}.',
  noPosition: 'Lokasi belum ditemukan. Keluar ruangan atau dekati jendela, lalu coba lagi.',
  recorded: { checkIn: 'Absen masuk tercatat', checkOut: 'Absen pulang tercatat' },
  prompt: { checkInTitle: 'Mulai hari kerja Anda' },
  reminder: {
    title: 'Jam kerja sudah selesai',
    body: 'Absen pulang setelah selesai agar lokasi berhenti dibagikan.',
  },
  earlyCheckOut: {
    title: 'Absen pulang sekarang?',
    message: 'Jam kerja Anda sampai pukul {{time}}. Anda tidak bisa absen masuk lagi hari ini.',
  },
  leaveTypes: { annual: 'Cuti tahunan', sick: 'Sakit', other: 'Izin' },
  dayOffReasons: {
    before_account: 'Sebelum akun dibuat',
    inactive: 'Akun nonaktif',
    holiday: 'Hari libur',
    rest_day: 'Libur mingguan',
    leave: 'Cuti',
  },
  errors: {
    already_checked_in: 'Anda sudah absen masuk hari ini.',
    already_checked_out: 'Anda sudah absen pulang.',
    attendance_corrected: 'Absensi hari ini sudah dikoreksi administrator.',
    attendance_overlap: 'Jam ini bertabrakan dengan absensi hari lain.',
    check_out_before_check_in: 'Jam pulang harus setelah jam masuk.',
    holiday_exists: 'Tanggal ini sudah menjadi hari libur.',
    leave_overlap: 'Staf ini sudah cuti pada salah satu tanggal tersebut.',
    not_checked_in: 'Anda belum absen masuk.',
    not_field_staff: 'Absensi hanya untuk kolektor dan teknisi.',
  },
};

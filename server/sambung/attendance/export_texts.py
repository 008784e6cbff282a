"""The texts of the attendance spreadsheet, as (English, Indonesian)."""

from typing import Literal

TEXTS = {
    "summary": ("Summary", "Ringkasan"),
    "records": ("Records", "Catatan"),
    "corrections": ("Corrections", "Koreksi"),
    "name": ("Name", "Nama"),
    "role": ("Role", "Peran"),
    "admin": ("Administrator", "Administrator"),
    "collector": ("Collector", "Kolektor"),
    "technician": ("Technician", "Teknisi"),
    "date": ("Date", "Tanggal"),
    "status": ("Status", "Status"),
    "on_time": ("On time", "Tepat waktu"),
    "late": ("Late", "Terlambat"),
    "absent": ("Absent", "Tidak hadir"),
    "leave": ("On leave", "Cuti atau izin"),
    "late_minutes": ("Minutes late", "Menit terlambat"),
    "worked_minutes": ("Minutes worked", "Menit kerja"),
    "check_in": ("Check-in", "Masuk"),
    "check_in_source": ("Check-in recorded", "Cara catat masuk"),
    "check_in_received": ("Check-in received", "Masuk diterima"),
    "check_out": ("Check-out", "Pulang"),
    "check_out_source": ("Check-out recorded", "Cara catat pulang"),
    "check_out_received": ("Check-out received", "Pulang diterima"),
    "lat": ("Check-in latitude", "Lintang saat masuk"),
    "lng": ("Check-in longitude", "Bujur saat masuk"),
    "online": ("Online", "Online"),
    "offline": ("Offline", "Offline"),
    "automatic": ("Automatically", "Otomatis"),
    "correction": ("By correction", "Lewat koreksi"),
    "remarks": ("Remarks", "Keterangan"),
    "lateness_excused": ("Lateness excused", "Keterlambatan dimaklumi"),
    "clock_turned_back": ("Clock may have been turned back", "Jam mungkin dimundurkan"),
    "position_mocked": ("Location may be fake", "Lokasi mungkin palsu"),
    "position_missing": ("Check-out without a location", "Pulang tanpa lokasi"),
    "needs_review": ("Needs review", "Perlu ditinjau"),
    "previous_check_in": ("Previous check-in", "Masuk sebelumnya"),
    "previous_check_out": ("Previous check-out", "Pulang sebelumnya"),
    "reason": ("Reason", "Alasan"),
    "corrected_by": ("Corrected by", "Dikoreksi oleh"),
    "corrected_at": ("Corrected on", "Waktu koreksi"),
}


def get_texts(language: Literal["en", "id"]) -> dict[str, str]:
    return {
        key: english if language == "en" else indonesian
        for key, (english, indonesian) in TEXTS.items()
    }

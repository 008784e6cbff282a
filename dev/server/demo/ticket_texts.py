"""What the demo ISP's staff write in tickets."""

from dataclasses import dataclass

from sambung.models.ticket import TicketType


@dataclass(frozen=True)
class TicketText:
    type: TicketType
    title: str
    details: str
    resolution_note: str
    # Relative frequency.
    weight: int
    names_router: bool = False


LOSS_OF_SIGNAL = TicketText(
    TicketType.COMPLAINT,
    "Internet mati, LOS merah",
    "Lampu LOS berkedip merah sejak pagi. Modem sudah direstart dua kali.",
    "Dropcore putus tersangkut dahan. Disambung ulang, redaman -21 dBm.",
    18,
)
SLOW_CONNECTION = TicketText(
    TicketType.COMPLAINT,
    "Lemot kalau malam",
    "Video sering buffering sekitar jam 19.00 sampai 22.00.",
    "Pindah kanal Wi-Fi ke 11 dan ganti sandi. Speedtest sudah sesuai paket.",
    12,
)
NEW_INSTALLATION = TicketText(
    TicketType.INSTALLATION,
    "Pasang baru",
    "Sudah survei, ODP terdekat sekitar 120 m. Telepon dulu sebelum datang.",
    "Tarik dropcore 125 m, ONT terpasang dan online. Redaman -19 dBm.",
    14,
)
CABLE_REPLACEMENT = TicketText(
    TicketType.MAINTENANCE,
    "Ganti kabel dropcore",
    "Kabel terkelupas dan kendur di atas jalan.",
    "Dropcore diganti 80 m dan dinaikkan dengan klem baru.",
    7,
)
FIBRE_CUT = TicketText(
    TicketType.MAINTENANCE,
    "Kabel distribusi putus",
    "Tersangkut truk di dekat tiang 14. Beberapa ODP terdampak.",
    "Splicing 12 core dan pasang closure baru. Semua ODP kembali normal.",
    2,
    names_router=True,
)
UNSTABLE_WIFI = TicketText(
    TicketType.COMPLAINT,
    "Wi-Fi putus-nyambung",
    "Paling sering saat hujan. Lampu PON kadang berkedip.",
    "Fast connector kemasukan air. Diganti, redaman dari -29 jadi -20 dBm.",
    10,
)
DEAD_MODEM = TicketText(
    TicketType.COMPLAINT,
    "Modem mati total",
    "Tidak ada lampu yang menyala setelah petir semalam.",
    "Adaptor 12 V rusak, diganti baru. ONT normal kembali.",
    7,
)
FORGOTTEN_PASSWORD = TicketText(
    TicketType.COMPLAINT,
    "Lupa sandi Wi-Fi",
    "Modem tidak sengaja direset oleh anak pelanggan.",
    "ONT disetel ulang, PPPoE tersambung. Sandi baru diberikan ke pelanggan.",
    5,
)
WEAK_WIFI = TicketText(
    TicketType.COMPLAINT,
    "Sinyal tidak sampai kamar belakang",
    "Di ruang tamu normal, di belakang hanya satu bar.",
    "ONT digeser ke ruang tengah. Sinyal di kamar belakang -62 dBm.",
    5,
)
TERMINAL_RELOCATION = TicketText(
    TicketType.INSTALLATION,
    "Pindah ONT ke lantai 2",
    "Rumah selesai direnovasi. Perlu tangga dan patchcord 10 m.",
    "ONT dipindah ke lantai 2, kabel dirapikan dengan ducting.",
    4,
)
EXTRA_ACCESS_POINT = TicketText(
    TicketType.INSTALLATION,
    "Tambah access point",
    "Pelanggan minta satu titik lagi untuk warung di depan.",
    "Access point terpasang dengan kabel LAN 15 m. Sudah dites bersama pelanggan.",
    3,
)
HIGH_ATTENUATION = TicketText(
    TicketType.MAINTENANCE,
    "Redaman tinggi",
    "Terbaca -28 dBm di OLT. Cek konektor dan tekukan kabel.",
    "Ada tekukan di atas plafon. Diluruskan, redaman jadi -20 dBm.",
    6,
)
TERMINAL_REPLACEMENT = TicketText(
    TicketType.MAINTENANCE,
    "Ganti ONT lama",
    "Sering hang dan panas. Bawa unit dual band.",
    "ONT diganti dual band. Unit lama dibawa ke kantor.",
    5,
)
BATTERY_CHECK = TicketText(
    TicketType.MAINTENANCE,
    "Cek baterai UPS",
    "Saat listrik padam kemarin hanya bertahan 10 menit.",
    "Dua baterai diganti. Tes beban bertahan 95 menit.",
    2,
    names_router=True,
)
TICKET_TEXTS = [
    LOSS_OF_SIGNAL,
    SLOW_CONNECTION,
    NEW_INSTALLATION,
    CABLE_REPLACEMENT,
    FIBRE_CUT,
    UNSTABLE_WIFI,
    DEAD_MODEM,
    FORGOTTEN_PASSWORD,
    WEAK_WIFI,
    TERMINAL_RELOCATION,
    EXTRA_ACCESS_POINT,
    HIGH_ATTENUATION,
    TERMINAL_REPLACEMENT,
    BATTERY_CHECK,
]
NOTES = [
    "Pelanggan sudah dihubungi, ada di rumah.",
    "Perlu tangga panjang, ambil dulu di kantor.",
    "Redaman di ODP normal, lanjut cek ke arah rumah.",
    "Hujan deras, tunggu reda sebelum naik tiang.",
]
HAND_BACK_REASONS = ["Rumah kosong, telepon tidak diangkat.", "Stok dropcore habis, lanjut nanti."]
REOPEN_REASONS = ["Pelanggan lapor masih putus-putus.", "Gangguan muncul lagi sore ini."]
CANCEL_REASONS = ["Sudah normal setelah modem direstart.", "Tiket ganda.", "Pelanggan membatalkan."]

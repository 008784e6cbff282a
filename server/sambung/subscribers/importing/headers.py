"""Recognition of the header row, and of the field that each column holds."""

import re
from collections.abc import Iterable, Sequence
from itertools import pairwise

from sambung.subscribers.importing.schemas import MAX_QUOTED_LENGTH, ColumnMapping, ImportField

# Headers that may title a running row count instead of the subscriber number.
ROW_COUNTER_HEADERS = ("no", "nomor", "nomer", "number")
# A consecutive column that starts this high is a number series, not a row count.
MAX_ROW_COUNTER_START = 1000

HEADER_NOISE_PATTERN = re.compile(r"\(.*?\)|[\W_](rp|idr)\W*$|(/|per)[ _]?(bulan|bln)|[\W_]")

# Of two columns for one field, the one whose header is listed first is used.
ALIASES_BY_FIELD = {
    ImportField.NUMBER: """subscriber number, nomor pelanggan, no pelanggan, id pelanggan,
        kode pelanggan, idpel, nopel, customer id, customer number, customer no, customer code,
        subscriber id, subscriber no, id customer, kode customer, no layanan, nomor layanan,
        no internet, account number, client id, cid, no id, id, kode, code, """
    + ", ".join(ROW_COUNTER_HEADERS),
    ImportField.NAME: """nama pelanggan, nama, name, nama lengkap, full name, customer name,
        subscriber name, client name, nama customer, nama konsumen, nama klien, nama client,
        pelanggan, customer, subscriber, client""",
    ImportField.PHONE: """no wa, nomor wa, no whatsapp, nomor whatsapp, whatsapp, wa, no hp,
        nomor hp, nomer hp, hp, no hp wa, no wa hp, hp wa, wa hp, no telp wa, no telp hp,
        no handphone, nomor handphone, handphone, telepon, no telepon, nomor telepon, telpon,
        no telpon, telp, no telp, tlp, no tlp, phone, phone number, phone no, mobile,
        mobile number, mobile phone, telephone, whatsapp number, ponsel, kontak, no kontak,
        contact""",
    ImportField.ADDRESS: """alamat pemasangan, alamat pasang, alamat, alamat lengkap,
        alamat pelanggan, alamat rumah, address, full address, installation address""",
    ImportField.AREA: """area, wilayah, nama area, zona, zone, region, cluster, dusun, kampung,
        desa, kelurahan""",
    ImportField.ODP: "odp, odp port, kode odp, nama odp, no odp, port odp, fat",
    ImportField.PLAN: """paket, nama paket, paket internet, paket layanan, paket langganan,
        jenis paket, plan, plan name, package, package name, layanan, service, bandwidth,
        kecepatan, speed, profil, profile""",
    ImportField.PRICE: """harga, tarif, tarif bulanan, harga bulanan, harga paket, biaya bulanan,
        iuran bulanan, tagihan bulanan, harga bulan, tarif bulan, biaya langganan,
        monthly price, monthly fee, price, fee, iuran, biaya, bulanan, tagihan, nominal""",
    ImportField.DUE_DAY: """jatuh tempo, tanggal jatuh tempo, tgl jatuh tempo, jth tempo, tempo,
        tgl tempo, jt, due day, due date, due, tanggal tagihan, tgl tagihan, billing day""",
    ImportField.BILLING_START_PERIOD: """mulai tagihan, mulai ditagih, awal tagihan, billing start,
        billing start period""",
    ImportField.ARREARS: """tunggakan, total tunggakan, jumlah tunggakan, sisa tunggakan, arrears,
        piutang, hutang, utang""",
    ImportField.ROUTER: "router, nama router, router name, mikrotik, router mikrotik, nas, server",
    ImportField.PPP_USERNAME: """username pppoe, user pppoe, pppoe username, pppoe user,
        ppp username, username ppp, user ppp, ppp user, akun pppoe, id pppoe, pppoe, ppp secret,
        nama secret, secret, username, user""",
    ImportField.COLLECTOR: """kolektor, nama kolektor, collector, collector name, penagih,
        petugas tagih, petugas penagih""",
    ImportField.LAT: "latitude, lat, lintang, garis lintang",
    ImportField.LNG: "longitude, lng, lon, long, longtitude, bujur, garis bujur",
    ImportField.COORDINATES: """koordinat, titik koordinat, kordinat, tikor, coordinates,
        coordinate, lat long, lat lng, latitude longitude, gps, lokasi gps, titik lokasi,
        google maps, maps, link maps, sharelok, shareloc, share lokasi""",
    ImportField.STATUS: """status pelanggan, status langganan, status layanan, status,
        subscriber status, customer status""",
    ImportField.PAYMENT_STATUS: "status bayar, status pembayaran, status tagihan, payment status",
    ImportField.NOTES: "catatan, keterangan, ket, notes, note, remarks, comment",
}


def normalize_header(header: str) -> str:
    """Keep only letters and digits, without a remark in parentheses, a currency or "per bulan"."""
    text = header[:MAX_QUOTED_LENGTH].casefold()
    return HEADER_NOISE_PATTERN.sub("", text)


FIELD_BY_ALIAS = {
    normalize_header(alias): field
    for field, aliases in ALIASES_BY_FIELD.items()
    for alias in aliases.split(",")
}


def get_header_field(header: str) -> ImportField | None:
    return FIELD_BY_ALIAS.get(normalize_header(header))


def score_header_row(cells: Iterable[str]) -> int:
    """Return how many fields `cells` name. One field alone counts only if it is the name."""
    fields = set(map(get_header_field, cells)) - {None}
    return len(fields) if len(fields) > 1 or ImportField.NAME in fields else 0


def find_header_index(rows: Sequence[Sequence[str]]) -> int:
    """Return the index of the row that names the most fields, else of the first wide row."""
    scores = [score_header_row(cells) for cells in rows]
    if max(scores) > 0:
        return scores.index(max(scores))
    widths = [sum(map(bool, cells)) for cells in rows]
    return next((index for index, width in enumerate(widths) if width * 2 > max(widths)), 0)


def is_row_counter(values: Sequence[str]) -> bool:
    """Return whether `values` count 1, 2, 3, allowing for sorted, deleted and total rows."""
    counts = [
        int(value.rstrip(".")) for value in values if re.fullmatch(r"0?[1-9][0-9]{0,4}\.?", value)
    ]
    if len(counts) * 2 < len(values) or not counts:
        return not values
    steps = [second - first for first, second in pairwise(sorted(counts))]
    is_consecutive = steps.count(1) * 2 >= len(steps)
    return min(counts) == 1 or (is_consecutive and min(counts) < MAX_ROW_COUNTER_START)


def detect_column_mapping(
    headers: Sequence[str], columns: Sequence[Sequence[str]]
) -> ColumnMapping:
    """`columns` holds the non-empty values of each column."""
    aliases = [normalize_header(header) for header in headers]
    mapping: ColumnMapping = [None] * len(headers)
    # An empty column yields its field to one that has values.
    for needs_values in (True, False):
        for alias, field in FIELD_BY_ALIAS.items():
            for index, values in enumerate(columns):
                if aliases[index] != alias or field in mapping or (needs_values and not values):
                    continue
                if alias not in ROW_COUNTER_HEADERS or not is_row_counter(values):
                    mapping[index] = field
    return mapping

"""The RouterOS API wire format, written independently of the client library."""

from dataclasses import dataclass, field

# The number of bytes in a length prefix -> its marker bits and its exclusive maximum.
LENGTH_FORMATS = {1: (0, 0x80), 2: (0x8000, 0x4000), 3: (0xC00000, 0x200000)}


@dataclass
class Command:
    path: str
    attributes: dict[str, str] = field(default_factory=dict)
    query: dict[str, str] = field(default_factory=dict)
    tag: str | None = None


def encode_word(word):
    """A lone surrogate in `word` becomes a byte that is not valid UTF-8."""
    data = word.encode(errors="surrogateescape")
    for size, (marker, limit) in LENGTH_FORMATS.items():
        if len(data) < limit:
            return (len(data) | marker).to_bytes(size) + data
    raise ValueError(f"A word of {len(data)} bytes is too long")


def encode_reply(reply_type, attributes, tag):
    words = [reply_type, *(f"={key}={value}" for key, value in attributes.items())]
    if tag is not None:
        words.append(f".tag={tag}")
    return b"".join(map(encode_word, [*words, ""]))


def read_word(stream):
    prefix = stream.read(1)
    if not prefix:
        raise ConnectionError("The client closed the connection")
    size = 1 + (prefix[0] >= 0x80) + (prefix[0] >= 0xC0)
    length = int.from_bytes(prefix + stream.read(size - 1)) ^ LENGTH_FORMATS[size][0]
    return stream.read(length).decode(errors="surrogateescape")


def read_command(stream):
    command = Command(read_word(stream))
    while word := read_word(stream):
        key, _, value = word[1:].partition("=")
        if word.startswith("="):
            command.attributes[key] = value
        elif word.startswith("?"):
            command.query[key] = value
        elif word.startswith(".tag="):
            command.tag = value
    return command

"""Recognizes a JPEG by its structure, without decoding untrusted pixel data."""

START_OF_IMAGE = b"\xff\xd8"
END_OF_IMAGE = b"\xff\xd9"
MARKER_PREFIX = 0xFF
START_OF_SCAN = 0xDA
# Baseline, extended sequential and progressive frames.
START_OF_FRAME_MARKERS = {0xC0, 0xC1, 0xC2}
MARKER_BYTE_COUNT = 2
SEGMENT_HEADER_BYTE_COUNT = 4


def is_jpeg(content: bytes) -> bool:
    """Return True if `content` has a frame header, then a scan, then an end marker."""
    if not content.startswith(START_OF_IMAGE):
        return False
    offset = len(START_OF_IMAGE)
    has_frame = False
    while offset + SEGMENT_HEADER_BYTE_COUNT <= len(content) and content[offset] == MARKER_PREFIX:
        marker = content[offset + 1]
        if marker == START_OF_SCAN:
            return has_frame and content.rfind(END_OF_IMAGE) > offset
        has_frame = has_frame or marker in START_OF_FRAME_MARKERS
        length_bytes = content[offset + MARKER_BYTE_COUNT : offset + SEGMENT_HEADER_BYTE_COUNT]
        offset += MARKER_BYTE_COUNT + int.from_bytes(length_bytes)
    return False

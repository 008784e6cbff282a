const END_RECORD_SIZE = 22;
const END_RECORD_SIGNATURE = [0x50, 0x4b, 0x05, 0x06];

/** Whether `content` ends as a ZIP archive without a comment does, such as the server's XLSX files. */
export function isCompleteZip(content: Uint8Array): boolean {
  const offset = content.length - END_RECORD_SIZE;
  return END_RECORD_SIGNATURE.every((byte, index) => content[offset + index] === byte);
}

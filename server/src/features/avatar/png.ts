const PNG_SIGNATURE = Buffer.from('\x89PNG\r\n\x1a\n', 'latin1');
const COMPRESSED_METADATA_TYPES = ['zTXt', 'iTXt', 'iCCP'];
/** A chunk is its data length (4 bytes), its type (4 bytes), its data and a CRC (4 bytes). */
const CHUNK_OVERHEAD_BYTES = 12;

/**
 * Returns a PNG file without its compressed metadata chunks, and any other file unchanged. libvips inflates those
 * chunks when it reads the header, and 400 kB of them can take over 1 GB of memory.
 */
export function removeCompressedMetadata(file: Buffer): Buffer {
    if (!PNG_SIGNATURE.equals(file.subarray(0, PNG_SIGNATURE.length))) {
        return file;
    }
    const output = Buffer.alloc(file.length);
    let outputLength = PNG_SIGNATURE.copy(output);
    let chunkStart = PNG_SIGNATURE.length;
    while (chunkStart + CHUNK_OVERHEAD_BYTES <= file.length) {
        const chunkEnd = chunkStart + CHUNK_OVERHEAD_BYTES + file.readUInt32BE(chunkStart);
        const chunkType = file.toString('latin1', chunkStart + 4, chunkStart + 8);
        if (!COMPRESSED_METADATA_TYPES.includes(chunkType)) {
            outputLength += file.copy(output, outputLength, chunkStart, chunkEnd);
        }
        chunkStart = chunkEnd;
    }
    return output.subarray(0, outputLength);
}
